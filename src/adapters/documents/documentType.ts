const PDF_TYPE = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const JSON_TYPE = { mimeType: 'application/json', UTI: 'public.json' };

/** Returns the MIME type and the iOS type identifier of a document. */
export function getDocumentType(fileName: string) {
  return fileName.endsWith('.json') ? JSON_TYPE : PDF_TYPE;
}
