import { NOISE_WORDS, STOP_WORDS } from './modifiers.js';

const FUNCTION_WORDS = `a about after all also any are as at be because been before being beside between both but by can do
  during each even every from has have how if into is it its just many may more most much must no not off once only
  other our out own same should so some such than that their them then there these they this those through thank up us
  very was we well what when where whether which while whilst who will within would you your`;

const SALES_WORDS = `add advice allow allowing available benefit built busy call carried check choice come complete contact
  customer daily day deliver delivered delivery design designed easily easy end ensure ensuring excellent feature
  featuring get give good great help ideal include included keep kerbside kitchen leading let little long looking made
  make making manufacturer mean need offer order ordering perfect please popular product provide providing quality
  reliable require required result robust sale save service simple simply solution staff suitable superb supplied take
  team time use used using value variety version warranty way year`;

/** The singular words that descriptions use whatever they describe. They are not indexed. */
export const DESCRIPTION_STOP_WORDS = new Set([
  ...STOP_WORDS,
  ...NOISE_WORDS,
  ...`${FUNCTION_WORDS} ${SALES_WORDS}`.split(/\s+/),
]);
