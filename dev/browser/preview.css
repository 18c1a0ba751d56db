:root {
  --phone-inset: 0;
  --phone-radius: 0;
}

@media (min-width: 860px) {
  :root {
    --phone-top: max(20px, 50vh - 422px);
    --phone-inset: var(--phone-top) calc(50vw + 10px) var(--phone-top)
      calc(50vw - 400px);
    --phone-radius: 44px;
  }

  body {
    background: #dde1e9;
  }

  .phone {
    box-shadow:
      0 0 0 9px #171c23,
      0 24px 60px rgb(15 20 28 / 30%);
  }
}

/* React Native Web appends each modal to the body. The transform keeps its fixed content inside the phone. */
.phone,
body > div:not(#root):has([aria-modal]) {
  position: fixed;
  inset: var(--phone-inset);
  overflow: hidden;
  border-radius: var(--phone-radius);
  transform: translateZ(0);
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* On a phone a multiline field grows with its text, and a picker uses the system font. */
textarea {
  field-sizing: content;
}
select {
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif !important;
}

/* React Native Web ignores `thumbColor` while a switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background: #fff !important;
}

/*
 * Chromium's software compositor clips the wrong edge of a partly covered WebGL canvas.
 * It does not clip a rotated one.
 */
.maplibregl-canvas {
  transform: rotate(0.001deg);
}
