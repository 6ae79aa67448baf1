import sharp from 'sharp';

const NIGHT = '#120B57';
const INDIGO = '#1D1283';
const VIOLET = '#492ED1';
const LILAC = '#A99BF5';
const MIST = '#EEEBFF';
const PINK = '#E20062';
const ROSE = '#FFB8D6';
const GOLD = '#FFC857';
const CREAM = '#FFF6E5';
const GREEN = '#1F9D74';
const MINT = '#8FD9B6';
const BRIGHT = [PINK, GOLD, LILAC, MINT, CREAM, VIOLET, ROSE];

const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
const bright = (index: number): string => BRIGHT[index % BRIGHT.length] ?? PINK;

type Frame = [x: number, y: number, width: number, height: number];

const box = ([x, y, width, height]: Frame, fill: string, round = 0): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;
const disc = (x: number, y: number, radius: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const shape = (path: string, fill: string): string =>
  `<path d="${path}" fill="${fill}" fill-rule="evenodd"/>`;
const arch = ([x, y, width, height]: Frame): string =>
  `M${x} ${y + height}V${y + width / 2}a1 1 0 0 1 ${width} 0V${y + height}z`;
const placed = (x: number, y: number, scale: number, art: string): string =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${art}</g>`;
const sky = (top: string, bottom: string): string =>
  `<linearGradient id="sky" x2="0" y2="0.8"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>` +
  box([0, 0, 320, 180], 'url(#sky)');

const tree = (leaves: string): string =>
  disc(0, -30, 15, leaves) + box([-1.5, -28, 3, 28], NIGHT, 1.5);
const walker = (coat: string): string =>
  times(2, (leg) => box([leg * 4.5 - 3.5, -9, 2.5, 9], NIGHT, 1)) +
  shape(arch([-6, -23, 12, 16]), coat) +
  disc(0, -28, 4.5, NIGHT);
const trullo = (door: string): string =>
  box([-24, -34, 48, 34], '#FFFFFF') +
  shape('M-26-34Q-14-56-3-76h6Q14-56 26-34z', VIOLET) +
  shape('M-7-69l4-7h6l4 7z', '#FFFFFF') +
  disc(0, -79, 3.5, '#FFFFFF') +
  shape(arch([-7, -24, 14, 24]), door);

/** Each is 320 by 180, with its subject in the middle, which a thumbnail keeps. */
const SCENES = {
  train: [
    sky(INDIGO, '#F0629B'),
    times(24, (n) => disc((n * 97) % 320, (n * n * 13) % 60, 0.6, MIST)),
    disc(216, 38, 15, CREAM),
    shape('M0 96l46-40 52 46 44-26 60 34 62-44 56 38v76H0z', VIOLET),
    shape('M0 150q70-30 150-4t170-12v46H0z', INDIGO),
    shape(
      'M0 116h320v64H0z' + times(7, (n) => arch([n * 48 - 2, 126, 36, 54])),
      NIGHT,
    ),
    times(2, (n) => box([26 + n * 68, 92, 66, 22], MIST, 4)),
    shape('M162 92h46q16 2 24 22h-70z', MIST),
    shape('M26 108h203l1.4 3H26z', PINK),
    times(12, (n) => box([30 + n * 17 - (n % 4) * 1.5, 97, 10, 7], GOLD, 1.5)),
  ],
  school: [
    sky(LILAC, MIST),
    disc(52, 38, 17, GOLD),
    box([76, 66, 168, 72], CREAM),
    shape('M68 68l14-16h156l14 16z', PINK),
    shape('M134 138V46l26-18 26 18v92z', '#FFFFFF'),
    shape('M128 48l32-24 32 24-4 4-28-20-28 20z', PINK),
    disc(160, 60, 11, INDIGO),
    shape('M159 52h2v7h6v2h-8z', CREAM),
    times(8, (n) =>
      shape(
        arch([
          88 + (n % 2) * 22 + (n % 4 > 1 ? 110 : 0),
          n > 3 ? 106 : 78,
          12,
          20,
        ]),
        VIOLET,
      ),
    ),
    shape(arch([148, 102, 24, 36]), INDIGO),
    times(4, (n) =>
      placed(
        16 + n * 34 + (n > 1 ? 186 : 0),
        138,
        1.5 - (n % 2) * 0.35,
        tree(n % 2 ? MINT : GREEN),
      ),
    ),
    box([0, 138, 320, 42], LILAC),
    times(9, (n) => shape(`M${52 + n * 26} 146h14l-8 28h-14z`, MIST)),
    ...[PINK, GOLD, VIOLET, GREEN].map((coat, n) =>
      placed(
        104 + n * 37,
        164 + (n % 2) * 4,
        1.15 - (n % 2) * 0.2,
        walker(coat),
      ),
    ),
  ],
  village: [
    sky(ROSE, CREAM),
    disc(226, 58, 34, GOLD),
    box([0, 112, 320, 40], LILAC),
    shape('M0 142q160-22 320 0v38H0z', '#F2B48C'),
    placed(104, 148, 0.95, trullo(GREEN)),
    placed(218, 148, 0.9, trullo(INDIGO)),
    placed(160, 154, 1.3, trullo(PINK)),
    placed(38, 154, 1.4, tree(GREEN)),
    placed(282, 152, 1.2, tree(GREEN)),
    placed(122, 170, 0.9, walker(INDIGO)),
    placed(196, 171, 0.9, walker(PINK)),
    placed(210, 169, 0.75, walker(VIOLET)),
  ],
  homes: [
    sky(NIGHT, VIOLET),
    disc(48, 34, 11, CREAM),
    times(9, (n) => box([n * 37 - 4, 78 + ((n * 29) % 46), 33, 110], INDIGO)),
    box([88, 44, 144, 136], LILAC),
    shape('M80 46l80-28 80 28z', PINK),
    times(15, (n) =>
      shape(
        arch([100 + (n % 5) * 26, 56 + Math.floor(n / 5) * 30, 16, 22]),
        (n * n + n) % 7 < 5 ? GOLD : INDIGO,
      ),
    ),
    box([88, 144, 144, 3], MIST),
    times(3, (n) =>
      shape(arch([108 + n * 41, 153, 22, 27]), n === 1 ? CREAM : VIOLET),
    ),
    placed(52, 182, 1.3, tree(GREEN)),
    placed(270, 182, 1.1, tree(GREEN)),
  ],
  river: [
    sky(LILAC, CREAM),
    disc(168, 66, 22, GOLD),
    shape('M0 66l54-32 62 44 44 6 50-10 56-36 54 34v108H0z', VIOLET),
    shape('M0 90q80-14 160-8t160 6v92H0z', MINT),
    shape('M0 128q90-22 170-4t150-8v64H0z', GREEN),
    shape(
      'M162 82c-40 14 34 20-6 38s-70 30-58 60h130c-60-26 10-40-22-66-14-12-58-20-36-32z',
      '#7DB7FF',
    ),
    times(3, (n) =>
      placed(24 + n * 34, 160 - n * 22, 1.2 - n * 0.3, tree(GOLD)),
    ),
    times(3, (n) =>
      placed(296 - n * 32, 164 - n * 24, 1.2 - n * 0.3, tree(ROSE)),
    ),
  ],
  assembly: [
    sky(NIGHT, VIOLET),
    times(6, (row) =>
      times(9 + row * 4, (seat) => {
        const share = seat / (8 + row * 4);
        const reach = 44 + row * 17;
        return disc(
          160 - reach * Math.cos(Math.PI * share),
          156 - reach * Math.sin(Math.PI * share),
          5.5,
          bright(1 + Math.floor(share * 3.99)),
        );
      }),
    ),
    disc(160, 148, 15, PINK),
  ],
  library: [
    box([0, 0, 320, 180], INDIGO),
    times(3, (shelf) => {
      const floor = 54 + shelf * 58;
      const books = times(22, (n) => {
        const height = 30 + ((n * n * 7 + shelf * 5) % 15);
        const [x, y] = [7 + n * 14, floor - height];
        return (n + shelf * 4) % 9 === 6
          ? ''
          : box([x, y, 12, height], bright(n * 3 + shelf * 2), 1.5) +
              box([x + 2.5, y + 6, 7, 2], INDIGO, 1);
      });
      return books + box([0, floor, 320, 5], NIGHT);
    }),
  ],
};
export type Scene = keyof typeof SCENES;

export function drawScene(scene: Scene): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1120" height="630" viewBox="0 0 320 180">${SCENES[scene].join('')}</svg>`;
  return sharp(Buffer.from(svg))
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
