export function isAwaitingReview(sale: {
  flags: readonly string[];
  reviewedAt: string | Date | null;
}): boolean {
  return sale.flags.length > 0 && sale.reviewedAt === null;
}
