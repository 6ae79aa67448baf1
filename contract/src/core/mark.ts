export interface Dot {
  cx: number;
  cy: number;
  r: number;
}

const speaker: Dot = { cx: 50, cy: 50, r: 10.5 };

function rowOfSeats(radius: number, count: number): Dot[] {
  return Array.from({ length: count }, (_, seat) => {
    const angle = (Math.PI * seat) / (count - 1);
    return {
      cx: speaker.cx + radius * Math.cos(angle),
      cy: speaker.cy - radius * Math.sin(angle),
      r: 6.2,
    };
  });
}

/** Arengo's mark: a hemicycle of seats around one speaker. */
export const MARK = {
  width: 100,
  height: 61,
  seats: [...rowOfSeats(25, 5), ...rowOfSeats(43, 8)],
  speaker,
};
