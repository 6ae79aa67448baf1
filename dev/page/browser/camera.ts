const WIDTH = 480;
const HEIGHT = 960;
const CODE_SIDE = 200;
const FRAME_MS = 250;

/** The QR code that someone looking at that screen would see, not one under another screen. */
function visibleCode(screen: Document): SVGSVGElement | undefined {
  return Array.from(
    screen.querySelectorAll<SVGSVGElement>('[role="img"] svg'),
  ).find((svg) => {
    const { x, y, width, height } = svg.getBoundingClientRect();
    return (
      width > 100 &&
      Math.abs(width - height) < 1 &&
      svg.contains(screen.elementFromPoint(x + width / 2, y + height / 2))
    );
  });
}

async function pictureOf(svg: SVGSVGElement): Promise<HTMLImageElement> {
  const picture = new Image();
  picture.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await picture.decode();
  return picture;
}

/** Gives `viewer` a camera that is pointed at `subject`'s screen. The app's own decoder reads the frames. */
export function aimCamera(
  viewer: HTMLIFrameElement,
  subject: HTMLIFrameElement,
): void {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: WIDTH,
    height: HEIGHT,
  });
  const film = canvas.getContext('2d') as CanvasRenderingContext2D;
  const [left, top] = [(WIDTH - CODE_SIDE) / 2, HEIGHT * 0.42 - CODE_SIDE / 2];
  const margin = CODE_SIDE / 6;

  setInterval(async () => {
    const code =
      subject.contentDocument && visibleCode(subject.contentDocument);
    const picture = code && (await pictureOf(code));
    film.fillStyle = '#26242e';
    film.fillRect(0, 0, WIDTH, HEIGHT);
    if (!picture) return;
    film.fillStyle = 'white';
    film.fillRect(
      left - margin,
      top - margin,
      CODE_SIDE + 2 * margin,
      CODE_SIDE + 2 * margin,
    );
    film.drawImage(picture, left, top, CODE_SIDE, CODE_SIDE);
  }, FRAME_MS);

  viewer.addEventListener('load', () => {
    const { mediaDevices, permissions } = (viewer.contentWindow as Window)
      .navigator;
    Object.assign(permissions, { query: async () => ({ state: 'granted' }) });
    Object.assign(mediaDevices, {
      getUserMedia: async () => canvas.captureStream(),
      enumerateDevices: async () => [
        { kind: 'videoinput', label: 'Back camera', deviceId: 'stand-in' },
      ],
    });
  });
}
