import type { ActivityValues } from '../../src/domain/activities/activity';
import type { FeelingTag } from '../../src/domain/diary/entry';
import type { Mood } from '../../src/domain/mood';

export const SENTENCES_BY_MOOD: Record<Mood, readonly string[]> = {
  1: [
    'Stayed in bed until two. Everything felt far away.',
    'Cried in the car park and couldn’t say why.',
    'I can’t face anyone today.',
    'Cancelled on Priya again and feel awful about it.',
    'Writing this down is all I have in me.',
  ],
  2: [
    'Woke at four again and lay there thinking about work.',
    'Grey all day, inside and out.',
    'I did get up and make tea, which is more than yesterday.',
    'Snapped at Tom over nothing, then went over it all evening.',
    'Too tired to cook. Toast again.',
    'The meeting went fine but my chest was tight the whole time.',
  ],
  3: [
    'An ordinary day. Did the washing and answered two emails.',
    'Slow start, better after lunch.',
    'Sat in the café for an hour and watched the rain.',
    'Booked the doctor’s appointment at last.',
    'Nothing much happened, and that was fine.',
    'Slept a bit better. Still foggy.',
  ],
  4: [
    'Walked to the river before it got dark.',
    'Made soup and had the radio on.',
    'Finished the thing I’d been putting off. It took ten minutes.',
    'A neighbour’s dog leaned on me at the bus stop.',
    'Read three chapters without my mind wandering.',
  ],
  5: [
    'Long call with my sister. We laughed a lot.',
    'Swam, ate well, and felt like myself.',
    'Sun on the kitchen floor. Sang along to everything.',
    'Dinner with old friends, and I wanted to stay.',
  ],
};

export const TAGS_BY_MOOD: Record<Mood, readonly FeelingTag[]> = {
  1: ['sad', 'lonely', 'tired', 'anxious'],
  2: ['tired', 'anxious', 'sad', 'angry'],
  3: ['tired', 'calm', 'anxious'],
  4: ['calm', 'hopeful', 'content'],
  5: ['content', 'hopeful'],
};

export const SAMPLE_ACTIVITIES: readonly ActivityValues[] = [
  { name: 'walk', category: 'physical', note: 'Shoes by the door. To the corner counts.' },
  { name: 'call a friend', category: 'social', note: '' },
  { name: 'music', category: 'creative', note: '' },
  { name: 'water the plants', category: 'chores', note: '' },
  { name: 'early night', category: 'rest', note: 'Phone stays in the kitchen.' },
];
