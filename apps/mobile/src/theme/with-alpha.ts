export const channelsOf = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

export const withAlpha = (hex: string, alpha: number) => `rgba(${channelsOf(hex).join(', ')}, ${alpha})`;
