const DISK_FULL = /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|ENOSPC|EDQUOT|53100)$/;

/** Whether a write failed for lack of room, on either database. */
export function isDiskFull(error: unknown): boolean {
  return DISK_FULL.test((error as NodeJS.ErrnoException | undefined)?.code ?? '');
}
