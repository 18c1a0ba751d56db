.panel {
  position: fixed;
  inset: 36px 0 0;
  display: none;
  flex-direction: column;
  gap: 10px;
  overflow-y: auto;
  padding: 10px;
  background: #dde1e9;
  color: #171c23;
  font:
    14px system-ui,
    sans-serif;
}
.panel[data-unfolded='true'] {
  display: flex;
}
.panel-toggle {
  position: fixed;
  top: 6px;
  left: 50%;
  translate: -50%;
  padding: 5px 14px;
  border: 0;
  border-radius: 14px;
  background: #171c23;
  color: #fff;
  font:
    600 12px system-ui,
    sans-serif;
  cursor: pointer;
}

@media (min-width: 860px) {
  .panel {
    display: flex;
    inset: var(--phone-top) calc(50vw - 400px) 0 calc(50vw + 30px);
    padding: 0 0 10px;
    background: none;
  }
  .panel-toggle {
    display: none;
  }
}

.panel section {
  display: grid;
  gap: 6px;
  padding: 14px 16px;
  border-radius: 18px;
  background: #fff;
}
.panel h2,
.panel p,
.panel pre {
  margin: 0;
}
.panel h2 {
  font-size: 15px;
}
.panel p,
.panel pre {
  color: #5b6470;
  font-size: 12px;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 24px;
}
.panel button {
  padding: 8px;
  border: 0;
  border-radius: 10px;
  background: #edf3fe;
  color: #1463e6;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.panel output {
  font-size: 18px;
  font-weight: 700;
  text-align: center;
}
.panel .bell {
  display: flex;
  align-items: center;
  gap: 16px;
}
