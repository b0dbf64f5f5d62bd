/** Runs `task` once the pending render is on screen. An animation frame alone precedes the paint. */
export function runAfterNextFrame(task: () => void): void {
  requestAnimationFrame(() => setTimeout(task, 0));
}
