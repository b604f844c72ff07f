export function PointDetailScreen() {
  return null;
}
