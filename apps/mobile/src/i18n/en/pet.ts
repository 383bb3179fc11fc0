import type { AccessoryId, PetSituation } from '@meal-logging/domain/pet';

/** The pet talks about logging and food. It never scolds, mentions calories, amounts or weight, or regrets a gap. */
const lines = {
  introduction: [
    'Hi, I’m Mossy! Show me something you ate and we’re off.',
    'Oh, hello! I’m Mossy. I grow when you log, so let’s eat.',
    'Hey, I’m Mossy. I’m very nosy about food. Show me yours?',
  ],
  firstMeal: [
    'Our very first meal! I’m keeping this one forever.',
    'And that’s how it’s done. Easy, right?',
    'First one in the book! My leaves are tingling.',
  ],
  emptyMorning: [
    'Morning! I’m having sunshine. What about you?',
    'New day, fresh page. What’s cooking?',
    'Good morning! Is that toast I smell?',
    'Just stretching my leaves. Ready when you are.',
  ],
  emptyMidday: [
    'Hey, you! Had anything tasty yet?',
    'Ate already? Tell me about it whenever you like.',
    'I’ve been daydreaming about noodles. And you?',
    'No photo? No problem. Just tell me what it was.',
  ],
  emptyEvening: [
    'Evening! What was the tastiest part of your day?',
    'Busy day? Add a meal whenever. I’m not going anywhere.',
    'Pull up a chair and tell me what you had.',
    'Ah, my favorite hour. Everything smells like cooking.',
  ],
  beforeLunch: [
    'Got it! That looked like a lovely start.',
    'Off we go! I’m already curious about the next plate.',
    'Noted, with a little leaf doodle next to it.',
    'Thanks for showing me. Mornings are better with company.',
  ],
  beforeDinner: [
    'Logged, nice! So, what’s on the menu tonight?',
    'Ooh, good pick. Save me a crumb next time?',
    'All noted. I’ll be over here, soaking up the sun.',
    'I love seeing what you eat. Any plans for tonight?',
  ],
  afterDinner: [
    'What a tasty way to end the day.',
    'Got it! I’d help with the dishes, but… tiny arms.',
    'Thanks for bringing me to the table.',
    'All written down. Time to put your feet up.',
  ],
  night: [
    'Mm? I’m up, I’m up. You can log anytime.',
    'Just resting my leaves. The diary never closes.',
    'I was dreaming about dumplings…',
    'Cozy hours. Anything else can wait till you’ve slept.',
  ],
  welcomeBack: [
    'Hey, it’s you! What are we eating?',
    'So good to see you! Tried anything tasty lately?',
    'Hello again! I’ve got a fresh page all ready.',
  ],
  dailyReward: [
    'Mission done! I could do a cartwheel. Almost.',
    'A whole day on the page. High five!',
    'Woohoo, mission done! I felt that in my roots.',
  ],
  streakReward: [
    'Three days in a row! We make a good team.',
    'Day after day, there you are. Love it!',
    'We’re on a roll! Mmm, rolls.',
  ],
  levelUp: [
    'Whoa, I grew! Can you tell?',
    'New level! Must be all this good company.',
    'I feel extra leafy. Thanks, friend!',
  ],
  accessoryWorn: ['New {{accessory}}! How do I look?', 'Check out my {{accessory}}! Fancy, huh?'],
  accessoryUnlocked: ['Ooh, can I try on my new {{accessory}}?', 'I grew! Come see my new {{accessory}}.'],
} as const satisfies Record<PetSituation, readonly string[]>;

const accessories = {
  scarf: 'Scarf',
  glasses: 'Glasses',
  sunHat: 'Sun hat',
  apron: 'Apron',
  spoon: 'Spoon',
  bowTie: 'Bow tie',
  chefHat: 'Chef hat',
  daisies: 'Daisies',
} as const satisfies Record<AccessoryId, string>;

export const pet = {
  name: 'Mossy',
  tap: 'Say hi to Mossy',
  level: 'Level {{level}}',
  levelProgress: '{{xp}} / {{target}} xp',
  gainedXp: '+{{xp}} xp',
  lines: {
    ...lines,
    tapped: [
      'Hehe, that tickles!',
      'Boing! Do it again.',
      'Careful, I just did my leaves.',
      'Hi hi hi! I like you too.',
    ],
  },
  reportComments: {
    day: 'Thanks for sharing this day with me!',
    week_one: 'We shared a day this week. I’m glad we did!',
    week_other: '{{count}} days together this week. Look at us!',
    fullWeek: 'Every single day this week! I’m beaming.',
    month_one: 'We shared a day this month. It was a tasty one!',
    month_other: '{{count}} days together this month. So many good plates!',
  },
  stamps: {
    title: 'Your first week',
    currentDay: 'Day {{dayIndex}} of {{dayCount}}',
    notStarted: 'Log a meal to start',
    earned: 'Day {{dayIndex}}, stamped',
    empty: 'Day {{dayIndex}}, no stamp',
  },
  missions: {
    title: 'Missions',
    daily: 'Log {{target}} meals today',
    streak: 'Log {{target}} days in a row',
    progress: '{{progress}} of {{target}} · +{{rewardXp}} xp',
    completed: 'Reward received',
  },
  accessories: {
    title: 'Accessories',
    names: accessories,
    worn: 'Wearing',
    available: 'Try on',
    locked: '{{name}}, unlocks at level {{level}}',
  },
} as const;

export const share = {
  title: 'Share your days',
  action: 'Share',
  includeNutrition: 'Include nutrition',
  includeNutritionHint: 'Adds your 7-day average',
  privacy: 'Your email and weight never appear on the card.',
  card: {
    label: 'Card preview',
    dayCount_zero: 'Day one',
    dayCount_one: '{{dayCount}} day',
    dayCount_other: '{{dayCount}} days',
    caption_zero: 'starts here, with Mossy',
    caption_one: 'logged with Mossy',
    caption_other: 'logged with Mossy',
    period: '{{startDate}} – {{endDate}}',
    logged: '{{date}}, logged',
    notLogged: '{{date}}, not logged',
    average: 'Daily average',
  },
} as const;
