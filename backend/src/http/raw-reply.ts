/** A reply that a handler has already encoded: a download, ready-made JSON, or 304. */
export class RawReply {
  constructor(
    readonly status: number,
    readonly headers: Record<string, string>,
    readonly body?: string | Buffer,
  ) {}
}

/** The name must be the server's own making, never a user's text. */
export function download(fileName: string, contentType: string, body: string | Buffer): RawReply {
  const disposition = `attachment; filename="${fileName.replace(/[^\w .+-]/g, '_')}"`;
  return new RawReply(200, { 'content-type': contentType, 'content-disposition': disposition }, body);
}
