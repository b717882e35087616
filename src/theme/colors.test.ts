import {themes} from './themes';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(channel => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findLowContrastPairs(pairs) {
  return pairs.filter(pair => {
    const luminances = pair.map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_TEXT_CONTRAST;
  });
}

function pairTextColors({colors}, backgrounds) {
  const names = ['text', 'textSecondary', 'accentText', 'success', 'warning', 'error'];
  return names.flatMap(name => backgrounds.map(background => [colors[name], background]));
}

describe.each(['light', 'dark'])('the %s scheme', scheme => {
  const {page, hero} = themes[scheme];
  const {colors} = page;

  test('text meets WCAG AA on every page background', () => {
    const backgrounds = [colors.background, colors.surface, colors.surfaceMuted, colors.selected];

    expect(findLowContrastPairs(pairTextColors(page, backgrounds))).toEqual([]);
  });

  test('text meets WCAG AA on the hero gradient and on overlays', () => {
    const backgrounds = [...hero.gradients.hero, colors.overlay];

    expect(findLowContrastPairs(pairTextColors(hero, backgrounds))).toEqual([]);
  });

  test('each tone meets WCAG AA on its own background', () => {
    const pairs = Object.values(page.tones).map(tone => [tone.foreground, tone.background]);

    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  test('button labels meet WCAG AA', () => {
    const pairs = [
      [colors.onAccent, colors.accent],
      [colors.onInverse, colors.inverse],
      [colors.onError, colors.error],
    ];

    expect(findLowContrastPairs(pairs)).toEqual([]);
  });
});
