export function DraftNotice() {
  return null;
}
