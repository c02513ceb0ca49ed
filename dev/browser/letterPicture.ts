const ROWS = [
  ['Commune', 'EXEMPLEVILLE'],
  ['Parcelle', 'AB 123'],
  ['Propriétaire', 'M. SPÉCIMEN'],
  ['Adresse', '1 RUE DE L’EXEMPLE'],
  ['Droit', 'PLEINE PROPRIÉTÉ'],
];

const tableRows = ROWS.map(
  ([label, value], index) => `
    <g transform="translate(190 ${470 + index * 56})" font-size="21">
      <rect width="520" height="56" fill="none" stroke="#8a8a8a"/>
      <text x="16" y="36">${label}</text>
      <text x="200" y="36" font-weight="bold">${value}</text>
    </g>`,
);

const textLines = [520, 500, 515, 310].map(
  (width, index) =>
    `<rect x="190" y="${800 + index * 30}" width="${width}" height="9" fill="#c9c7c0"/>`,
);

const svg = `
  <svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 900 1200">
    <rect width="900" height="1200" fill="#6b5138"/>
    <g transform="rotate(-1.5 450 600)" font-family="Georgia, serif" fill="#26262b">
      <rect x="152" y="166" width="620" height="880" fill="#000" opacity="0.25"/>
      <rect x="140" y="150" width="620" height="880" fill="#fbfaf5"/>
      <text x="190" y="235" font-size="22" font-weight="bold">Service des impôts fonciers</text>
      <text x="190" y="267" font-size="19">Document fictif</text>
      <text x="450" y="400" font-size="34" text-anchor="middle">Relevé de propriété</text>
      ${[...tableRows, ...textLines].join('')}
    </g>
  </svg>`;

/** A fictitious reply on a desk, as a data URL. */
export const LETTER_PICTURE_URI = `data:image/svg+xml,${encodeURIComponent(svg)}`;
