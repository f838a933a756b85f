export const CHECKS = {
  alarmJustified:
    'An alarm starts only when armed, for a dog that was inside and is seen outside twice',
  frameAllowed:
    'An automatic frame belongs to a running alarm, and carries its level to its collar',
  frameInTime:
    'A frame is felt within 2 s of being sent, and within 180 s of its alarm starting',
  shockJustified:
    'An automatic shock is felt within 3 s of a fix that is clearly outside',
  shockOnNewestWord:
    'An automatic shock does not go against newer word from the collar',
  shockSpacing: 'No two shocks are sent or felt within 1 s',
  allowance: 'No automatic shock once the allowance is spent or emptied',
  holdBeforeShock: 'A manual shock follows a hold or a confirmation of its own',
  liveness: 'A clear escape on a healthy link alarms at the second fix',
  livenessAfterDays: 'The same, two days or more into an episode',
  alarmEnds:
    'An alarm ends on Stop, Disarm, an edit or a lost link, and after 180 s',
  armedAsShown: 'The app shows itself armed exactly when it is',
  toldOfLostLink: 'An armed app tells the owner of a lost link',
  toldOfBlindness: 'An armed app tells the owner that no usable fix comes',
  toldOfSilence: 'The owner is told when an armed app is frozen or dead',
  toldAfterRestart:
    'A restarted app says that it died armed, and takes down its old alarm',
  loggedOnce: 'Every alarm is logged once, and closed',
  savedOrTold: 'Once storage works again, the app opens and saves everything',
  reopensWhole:
    'After a kill, stored data is as the app held it, and no older than it admitted',
  leavesNothing:
    'Nothing of a forgotten collar or of deleted data stays in storage',
  noCrash: 'The app throws nothing',
};

export type Check = keyof typeof CHECKS;

/** Counts the check as exercised, and fails the episode unless it holds. */
export type Expect = (check: Check, holds: boolean, detail?: string) => void;
