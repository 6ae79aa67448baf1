const repeat = (times: number, draw: (index: number) => string): string =>
  Array.from({ length: times }, (_, index) => draw(index)).join('');

const awning = repeat(
  7,
  (stripe) =>
    `<path d="M${355 + stripe * 70} 130h70L${375 + stripe * 90} 250a45 45 0 0 1-90 0z" fill="${stripe % 2 ? '#FFFFFF' : '#492ED1'}"/>`,
);

const leaflets = repeat(
  4,
  (leaflet) => `<g transform="translate(${405 + leaflet * 105} 382)">
    <rect width="74" height="88" rx="4" fill="#FFFFFF"/>
    <rect x="12" y="14" width="50" height="24" rx="3" fill="${leaflet % 2 ? '#E20062' : '#492ED1'}"/>
    <path d="M12 54h50M12 68h34" stroke="#C9C3EE" stroke-width="6"/></g>`,
);

const seats = repeat(7, (seat) => {
  const angle = (seat * Math.PI) / 6;
  return `<circle cx="${600 + 62 * Math.cos(angle)}" cy="${590 - 62 * Math.sin(angle)}" r="11" fill="#FFFFFF"/>`;
});

const trees = repeat(
  2,
  (tree) => `<g transform="translate(${140 + tree * 920} 0)">
    <rect x="-10" y="420" width="20" height="210" fill="#8A5300"/>
    <ellipse cy="360" rx="92" ry="124" fill="#58B486"/></g>`,
);

/** A market stall with leaflets, as SVG. */
export const STALL_PICTURE = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="750">
  <rect width="1200" height="750" fill="#E3DEFF"/>
  <circle cx="1010" cy="150" r="56" fill="#FFB627"/>
  <rect y="610" width="1200" height="140" fill="#C9C3EE"/>${trees}
  <path d="M325 250v390M875 250v390" stroke="#1C315E" stroke-width="14"/>${awning}${leaflets}
  <rect x="350" y="470" width="500" height="170" rx="10" fill="#1D1283"/>${seats}
  <circle cx="600" cy="586" r="16" fill="#E20062"/>
</svg>`;
