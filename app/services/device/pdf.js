/** A phone opens a PDF in the system's viewer. */
export const readPdf = undefined;
