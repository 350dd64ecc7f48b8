/** Opens the browser's file chooser; null if the person backs out. */
export const chooseFile = (accept: string) =>
  new Promise<File | null>(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
