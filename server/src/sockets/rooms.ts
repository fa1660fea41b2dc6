/** Holds every socket of one member, on all their devices. */
export function memberRoom(memberId: string): string {
  return `member:${memberId}`;
}
