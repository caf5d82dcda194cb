import { calculateChangePercent } from './ratios';

describe('calculateChangePercent', () => {
  it('rounds to one decimal', () => {
    expect(calculateChangePercent(400, 300)).toBe(33.3);
  });

  it('gives no percentage for a zero base', () => {
    expect(calculateChangePercent(400, 0)).toBeNull();
  });

  it('shows a smaller loss as a rise', () => {
    expect(calculateChangePercent(-50, -200)).toBe(75);
  });
});
