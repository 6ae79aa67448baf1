/** A reply in a word or two, such as `200` or `400 wrong_code`. */
export async function verdict(call) {
  const { status, body } = await call;
  return status === 200 ? '200' : `${status} ${body.code}`;
}

export async function inTurn(times: number, call) {
  const verdicts = [];
  while (verdicts.length < times) verdicts.push(await verdict(call()));
  return verdicts;
}

export async function tally(calls) {
  const counts = {};
  for (const answer of await Promise.all(calls.map(verdict)))
    counts[answer] = (counts[answer] ?? 0) + 1;
  return counts;
}
