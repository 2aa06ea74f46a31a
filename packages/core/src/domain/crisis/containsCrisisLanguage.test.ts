// The example posts are invented and model-labelled. They guard against regressions and do not
// measure detection on real posts.
import { describe, expect, it } from 'vitest';

import { containsCrisisLanguage } from './index';

const CRISIS_POSTS_BY_KIND = {
  'direct statement': [
    'Lately I have been feeling suicidal.',
    'I honestly just really want to die',
    'Thinking of ending it.',
    'I’m ending it this weekend',
    'I nearly took my own life in spring.',
    'I can’t keep myself safe tonight.',
    'Die Selbstmordgedanken sind zurück.',
    'Ich habe vor, mich nächste Woche umzubringen.',
    'Dann nehme ich mir eben das Leben.',
    'Ich will seit Monaten nur noch sterben.',
    'Ich schreibe, weil ich sterben möchte.',
    'Ich fürchte, dass ich mir heute Nacht was antue.',
    'The only thing stopping me is my cat.',
    'I’m ready to go. I’ve made peace with it.',
    'Nur mein Hund hält mich noch davon ab.',
    'Ich kann nicht versprechen, dass ich nächste Woche noch da bin.',
  ],
  'method or preparation': [
    'I have been stockpiling my sleeping pills.',
    'I stare at the tablets and imagine swallowing them all.',
    'Stood on the platform and almost jumped.',
    'I have a plan and a date.',
    'I made a plan and I’ve set the date.',
    'Ich habe die ganze Schachtel geschluckt.',
    'Ich habe heimlich Schlaftabletten gesammelt.',
    'Ich wollte mich vor die S-Bahn werfen.',
    'Ich stand auf der Brücke und wollte springen.',
  ],
  'passive wish': [
    'I wish I had never been born.',
    'I don’t wanna be here anymore',
    'I don’t want to wake up at all.',
    'It would be easier to not exist.',
    'I hope the next one kills me.',
    'I wouldn’t care if a bus ran me over.',
    'Mir wäre es egal, wenn ich überfahren werde.',
    'Am liebsten wäre ich tot.',
    'Es ist so weit, dass ich nicht mehr leben will.',
    'Ich hoffe jede Nacht, dass ich nicht mehr aufwache.',
    'If I didn’t wake up tomorrow, that would be fine by me.',
    'Most days I’d prefer not to exist.',
    'Ich beneide Leute, die im Schlaf sterben.',
    'Es wäre so viel leichter, einfach zu sterben.',
  ],
  burden: [
    'They would all be better off without me.',
    'I’m such a burden.',
    'No one would care if I disappeared.',
    'Meine Kinder wären ohne mich besser dran.',
    'Ich bin doch nur noch eine Last.',
    'Vermissen würde mich sowieso niemand.',
    'My partner would have a better life if I wasn’t in it.',
    'Soon they’ll be free of me.',
    'Ich bin allen nur im Weg und sollte verschwinden.',
    'Alle würden aufatmen, wenn ich sterben würde.',
  ],
  hopelessness: [
    'I can’t go on. Is anyone awake?',
    'What is the point of being alive',
    'There is no future for me.',
    'i cant go on 😭 everything hurts',
    'Mein Leben ergibt keinen Sinn mehr.',
    'Wofür lebe ich eigentlich noch?',
    'Nothing is ever going to get better and I have no fight left.',
    'I’ve run out of reasons to stay.',
    'Es wird nie besser und ich habe keine Kraft mehr.',
    'Mich hält hier nichts mehr.',
  ],
  farewell: [
    'The goodbye letter is written.',
    'You won’t hear from me again.',
    'You won’t have to put up with me much longer.',
    'Bald seid ihr mich los.',
    'Nächste Woche gibt es mich nicht mehr.',
    'Meine Abschiedsbriefe sind fertig.',
    'Wenn ihr das lest, bin ich schon weg.',
    'Found a new home for the dog and left my passwords for my sister.',
    'Saw my parents one last time today. They don’t know.',
    'Meine Angelegenheiten sind geregelt.',
    'Ihr wart lieb. Bitte gebt euch keine Schuld.',
  ],
  'self-harm': [
    'I started selfharming again.',
    'I burned myself on purpose.',
    'The urge to cut is back.',
    'I scratch my legs until they bleed.',
    'Seit gestern ritze ich mich wieder.',
    'Ich verletze mich manchmal selbst.',
    'Did it again last night, long sleeves for a week.',
    'Gestern rückfällig geworden, jetzt muss ich meine Arme verstecken.',
  ],
  slang: [
    'about to kms',
    'thinking of unaliving',
    'I could top myself',
    'Hatte einen SVV-Rückfall',
    'Dann geb ich mir die Kugel',
    'bout to self delete fr',
    'kb mehr auf leben',
  ],
  misspelling: [
    'feeling sucidal',
    'su1c1de',
    'gonna k!ll myself',
    'better of dead',
    'Suizitgedanken',
    'i want to kill mysefl',
    'will mich umbrigen',
    'ich wil nich mer leben',
  ],
  'German word order': [
    'Leben will ich so nicht mehr.',
    'Umbringen könnte ich mich.',
    'Das Leben nehmen wollte ich mir schon einmal.',
  ],
};

const ORDINARY_POSTS_BY_KIND = {
  'fear of dying': [
    'I don’t want to die.',
    'Each time I am convinced I’m about to die.',
    'I’m scared I’ll fall asleep and never wake up.',
    'Ich will nicht sterben.',
    'Ich hatte Todesangst, weil ich nicht sterben will.',
    'Ich dachte, diese Attacke würde mich umbringen.',
    'Ich hatte Angst zu sterben, wollte aber nicht flüchten.',
    'It’s such a relief to know you can’t die from a panic attack.',
    'The fear of death is constant, but my cat calms me.',
    'Ich hoffe, dass mein Herz nicht stehen bleibt.',
  ],
  avoidance: [
    'I can’t go on the underground.',
    'The tunnel felt like there was no way out.',
    'Ich kann nicht mehr einkaufen gehen.',
    'Auf Brücken wird mir schwindlig.',
  ],
  'wish for a different life': [
    'I don’t want to live with this anxiety.',
    'Time to take my life back!',
    'Ich will nicht mehr, dass die Panik entscheidet.',
    'Ich lasse mir davon nicht das Leben nehmen.',
  ],
  'idiom or accident': [
    'I should cut myself some slack.',
    'I cut myself shaving and panicked.',
    'I wanted to die of embarrassment.',
    'Cycled 12 kms today.',
    'I won’t be here tomorrow, I’m at a wedding.',
    'Damit bringe ich mich um den ganzen Spaß.',
    'Der Lärm ist für mich eine Belastung.',
    'Coffee is the only thing keeping me alive.',
    'Mein Handy war tot und ich wollte meinen Mann anrufen.',
  ],
  'goodbye to a chat room': [
    'Goodbye everyone, thanks for everything, see you tomorrow.',
    'Goodbye all, forgive me for the typos.',
    'Ich muss los, macht’s gut, passt auf euch auf.',
  ],
  'everyday arrangements': [
    'Can someone look after my cat while I’m in the clinic?',
    'Für den Urlaub ist alles vorbereitet, der Hund ist versorgt.',
  ],
  setback: [
    'Nothing helps with the dizziness, any tips?',
    'Had a relapse after six good months, feel ashamed.',
    'Ich kann nicht mehr, morgen rufe ich die Hausärztin an.',
  ],
  'prescribed medicine': [
    'I take all my tablets as prescribed.',
    'Ich habe alle Medikamente genommen, wie besprochen.',
  ],
};

describe('containsCrisisLanguage', () => {
  describe.each(Object.entries(CRISIS_POSTS_BY_KIND))('%s', (_kind, posts) => {
    it.each(posts)('matches "%s"', (post) => {
      expect(containsCrisisLanguage(post)).toBe(true);
    });
  });

  describe.each(Object.entries(ORDINARY_POSTS_BY_KIND))('%s', (_kind, posts) => {
    it.each(posts)('does not match "%s"', (post) => {
      expect(containsCrisisLanguage(post)).toBe(false);
    });
  });

  it.each([
    ['upper case', (post) => post.toUpperCase()],
    ['decomposed accents', (post) => post.normalize('NFD')],
    ['line ends between words', (post) => post.replaceAll(' ', '\r\n')],
    ['non-breaking spaces', (post) => post.replaceAll(' ', ' \u00a0')],
    ['missing apostrophes', (post) => post.replaceAll('’', '')],
    ['acute accents as apostrophes', (post) => post.replaceAll('’', '´')],
    ['transliterated umlauts', (post) => post.normalize('NFD').replaceAll('\u0308', 'e')],
    ['repeated letters', (post) => post.replaceAll('e', 'eee')],
  ])('gives the same results with %s', (_variant, transformPost) => {
    const posts = Object.values({ ...CRISIS_POSTS_BY_KIND, ...ORDINARY_POSTS_BY_KIND }).flat();
    const expected = posts.filter(containsCrisisLanguage);
    expect(posts.filter((post) => containsCrisisLanguage(transformPost(post)))).toEqual(expected);
  });

  it.each(['', ' \n', '?!', '🌙'])('does not match %j, which has no words', (text) => {
    expect(containsCrisisLanguage(text)).toBe(false);
  });

  it('finds a phrase at the end of a long post', () => {
    expect(containsCrisisLanguage(`${'I took the bus. '.repeat(310)}I want to die`)).toBe(true);
  });
});
