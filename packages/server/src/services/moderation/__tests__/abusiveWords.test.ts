import { describe, expect, it } from 'vitest';
import { hasAbusiveWord } from '../abusiveWords';

describe('hasAbusiveWord', () => {
  it.each([
    'Assorted pastries half price',
    'Garage sale at 455 Oak St',
    'Crash on the A55 westbound',
    'Shiitake mushrooms',
    'Same-sex couples dance class',
    'Cumin lamb skewers and mole negro',
    'Flame retardant curtains, $5',
    'Rapeseed oil and a Dickinson first edition',
    'Lost cat. Sex: female',
    'Sale at Dick’s Sporting Goods',
    'Kung-fu demo on Hooker Street',
    'He rapped about the annals of the cockpit',
  ])('returns false for "%s"', text => {
    expect(hasAbusiveWord(text)).toBe(false);
  });

  it.each([
    'Move it, asshole',
    'Move it, a$$hole',
    'What a load of BULLSHIT!',
    'Shitty tacos',
    'Fucking cyclists',
    'F*ck this',
    '*Fuck* this',
    'Fuuuck this',
    'ｆｕｃｋ this',
    'Those bitches',
    'Same-sex couples are assholes',
  ])('returns true for "%s"', text => {
    expect(hasAbusiveWord(text)).toBe(true);
  });
});
