/** A valid one-page PDF that shows `title`, which must be ASCII with no parentheses. */
export function createTitlePdf(title: string): string {
  const stream = `BT /F1 24 Tf 56 770 Td (${title}) Tj ET`;
  const font = "<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>";
  const objects = [
    "<</Type/Catalog/Pages 2 0 R>>",
    "<</Type/Pages/Kids[3 0 R]/Count 1/MediaBox[0 0 595 842]>>",
    `<</Type/Page/Parent 2 0 R/Contents 4 0 R/Resources<</Font<</F1${font}>>>>>>`,
    `<</Length ${stream.length}>>\nstream\n${stream}\nendstream`,
  ];
  const entryCount = objects.length + 1;
  let body = "%PDF-1.4\n";
  let crossReferences = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<</Size ${entryCount}/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF`;
  return body + crossReferences + trailer;
}
