/** Safari reads the address some time after the click. */
const keepAddressMs = 60_000;

export async function handOverPdf(name: string, bytes: ArrayBuffer): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
  Object.assign(document.createElement('a'), { href, download: `${name}.pdf` }).click();
  setTimeout(() => URL.revokeObjectURL(href), keepAddressMs);
}

/** A download is the person's own file. */
export function forgetPdfs(): void {}
