const STEPS = 12;

/** Real touches: each finger is `[from, to]`, and all move at once. They stay down until `lift` is called. */
export async function dragFingers(page, ...fingers) {
  const session = await page.context().newCDPSession(page);
  const send = (type, share) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(([from, to], id) => ({
        id,
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      })),
    });
  await send('touchStart', 0);
  for (let step = 1; step <= STEPS; step++) await send('touchMove', step / STEPS);
  return { lift: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }) };
}
