import { resolveColors } from '../resolveColors';

const MIN_TEXT_CONTRAST = 4.5;

function computeLuminance(hexColor: string): number {
  const readChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

/** The WCAG 2 contrast ratio. */
function computeContrast(foreground: string, background: string): number {
  const luminances = [computeLuminance(foreground), computeLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes a ratio of 21 for black on white', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(['dark', 'light'] as const)('contrast in the %s scheme', (schemeName) => {
  const pageColors = resolveColors(schemeName, 'page');

  describe.each(['page', 'card', 'sheet', 'capsule'] as const)('on the %s surface', (surface) => {
    const { text, background, control } = resolveColors(schemeName, surface);
    const textColors = ['primary', 'secondary', 'accent', 'success', 'warning', 'danger'] as const;

    it.each(textColors)('reaches 4.5 for %s text on the background', (color) => {
      expect(computeContrast(text[color], background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it.each(textColors)('reaches 4.5 for %s text on a control', (color) => {
      expect(computeContrast(text[color], control)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });

  describe('on the primary surface', () => {
    const { text, background, fill } = resolveColors(schemeName, 'primary');

    it.each(['primary', 'secondary'] as const)('reaches 4.5 for %s text', (color) => {
      expect(computeContrast(text[color], background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it('reaches 4.5 for the label of a primary button', () => {
      expect(computeContrast(text.onFill, fill.primary)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });

  it.each(Object.entries(pageColors.fill))('reaches 4.5 for text on the %s fill', (_name, fill) => {
    expect(computeContrast(pageColors.text.onFill, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(Object.entries(pageColors.tile))(
    'reaches 4.5 for an icon on the %s tile',
    (_name, tile) => {
      expect(computeContrast(tile.icon, tile.background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(['primary', 'secondary', 'accent'] as const)(
    'reaches 4.5 for %s text on accentTint',
    (color) => {
      expect(computeContrast(pageColors.text[color], pageColors.accentTint)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  it.each(['primary', 'secondary'] as const)('reaches 4.5 for %s text in a field', (color) => {
    expect(
      computeContrast(pageColors.text[color], pageColors.field.background),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
