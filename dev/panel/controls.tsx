interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function Toggle({ label, value, onChange }: ControlProps<boolean>) {
  return (
    <label>
      {label}
      <input
        type='checkbox'
        checked={value}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

export function Choice<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & { options: readonly Value[] }) {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={(event) =>
          onChange(options[event.target.selectedIndex] ?? value)
        }
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
