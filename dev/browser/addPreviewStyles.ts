const PREVIEW_CSS = `
/* Removes the browser's own styling where a phone has none. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}

/* Expo's bundling indicator would cover the app's bottom left control. */
.__expo_fast_refresh {
  display: none !important;
}

/* A covered screen keeps its layout, as on a phone. At zero height its lists render every item. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
`;

export function addPreviewStyles(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = PREVIEW_CSS;
  document.head.append(styleElement);
}
