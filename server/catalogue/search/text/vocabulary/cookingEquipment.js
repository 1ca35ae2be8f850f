/** What UK kitchens call the equipment that cooks food or keeps it hot. Each string lists the names of one kind; spaces and plurals do not matter. */

/** Nouns that many kinds share, or that also name a feature. A product's category may name a more specific kind. */
export const BROAD_EQUIPMENT = [
  'oven',
  'grill',
  'hob, boiling top, boiling table, boiling ring, cooktop, gas ring, hob top, stove top, induction cooker, boiling hob, cooking top, cooker top, induction top, induction plate',
  'warmer, food warmer, hot holding, food heater, warming unit',
  'hotplate',
  'boiler',
  'kettle',
];

export const BROAD_EQUIPMENT_BY_PARENT = {
  oven: ['range, cooker, stove, oven range, range oven, range cooker, cooking range'],
};

/** A search for the key also finds the kinds below it. */
export const EQUIPMENT_BY_PARENT = {
  oven: [
    'combi, combi oven, combination oven, combi steamer, combination steamer, combi steam oven, steam oven, combo oven, combi cooker, convection steamer, self cooking centre, self cooking center',
    'convection oven, fan oven, fan assisted oven, convention oven, convector oven, fan convection oven',
    'pizza oven, pizza deck oven, pizza cooker, pizza maker, pizza machine',
    'potato oven, potato baker, jacket potato oven, baked potato oven, spud oven, jacket potato machine, baked potato machine, jacket oven, potato cooker',
    'high speed oven, rapid cook oven, accelerated cooking oven, speed oven, fast oven, rapid oven, speed cook oven, accelerated oven',
    'tandoor, tandoori, tandoor oven, tandoori oven, clay oven, naan oven',
    'rotisserie, rotisserie oven, chicken rotisserie, chicken roaster, chicken cooker, spit roaster, rotisserie grill, chicken spit, rotisserie machine',
    'smoker, smoking oven, smoke oven, smoker oven, smokehouse, smoking cabinet',
    'bakery oven, bake off oven, baking oven, bread oven, bakers oven, pastry oven',
    'cook and hold, cook and hold oven, slow cook oven, low temperature oven, slow roast oven, roast and hold oven',
    'conveyor oven, tunnel oven, belt oven, impinger',
    'regeneration oven, regen oven',
    'charcoal oven, coal oven',
  ],
  grill: [
    'chargrill, charbroiler, broiler, chargriller, lava rock grill, lava grill, flame grill, steak grill, lava stone grill, radiant grill, water grill, vapour grill',
    'salamander, salamander grill, overhead grill, eye level grill, cheese melter, rise and fall grill',
    'contact grill, panini grill, panini press, panini machine, panini maker, panini toaster, contact toaster, sandwich press, sandwich grill, clamshell grill, toastie maker, toastie machine, sandwich toaster, sandwich maker, toasted sandwich maker, clam grill, toastie press, toastie grill, toasty maker, grill press, ciabatta grill, toasted sandwich machine',
    'barbecue, bbq, barbeque, barbecue grill, bbq grill',
    'kebab machine, kebab grill, doner machine, doner grill, donner machine, doner kebab machine, doner kebab grill, donner kebab machine, shawarma machine, gyro grill, kebab cooker, kebab burner, shawarma grill, gyro machine, donner grill, donner kebab grill, vertical broiler, doner kebab, donner kebab',
  ],
  fryer: ['pressure fryer, broaster'],
  hob: [
    'wok cooker, wok burner, wok range, wok hob, wok stove, chinese cooker, chinese range, chinese burner, oriental range, wok station',
    'stockpot stove, stockpot burner, stockpot boiler, stockpot cooker, stockpot range, stockpot hob, stool cooker',
  ],
  warmer: [
    'bain marie, bain maire, ban marie, bain mary, baine marie, steam table, bay marie',
    'hot cupboard, heated cupboard, warming cupboard, hot cabinet, holding cabinet, warming cabinet, heated holding cabinet, hot holding cabinet, holding oven, warming oven, plate warming cupboard',
    'heated display, hot display, hot food display, heated food display, heated merchandiser, hot food merchandiser, heated showcase, heated display cabinet, heated display case, display warmer, hot food counter, hot food cabinet, hot deli, hot deli counter, heated serve over, heated serve over counter, heated multideck, warming display, hot display cabinet, hot display counter, heated display counter',
    'pie warmer, pie cabinet, pie heater, pasty warmer, sausage roll warmer, pastry warmer, pie display, pasty cabinet',
    'plate warmer, heated plate dispenser, lowerator, plate heater',
    'soup kettle, soup warmer, soup urn, soup cauldron, soup tureen, soup heater, soup pot, soup station',
    'chip scuttle, chip dump, chip warmer, fry dump, fries warmer, chip station, fries station, fry station, chip holder, bagging station',
    'heat lamp, heated lamp, warming lamp, heat shade, strip heater, heat light, food lamp, lamp warmer, carvery lamp, heating lamp',
    'gantry, kitchen pass, hot pass, heated pass, pass light, gantry light, heated overshelf',
    'warming drawer, drawer warmer, heated drawer, holding drawer',
    'chafing dish, chafer, buffet warmer',
    'banqueting trolley, banquet cart, banquet trolley, banqueting cart, heated trolley, hot trolley',
    'carvery, carving station',
    'sauce warmer, sauce heater',
    'chocolate melter, chocolate warmer, chocolate tempering machine',
  ],
  boiler: [
    'water boiler, urn, tea urn, water urn, hot water dispenser, tea boiler, water heater, hot water boiler, hot water urn, hot water machine, tea machine, boiling water dispenser',
    'pasta boiler, pasta cooker, noodle boiler, noodle cooker, spaghetti cooker',
    'boiling pan, boiling kettle, jacketed kettle, tilting kettle, steam kettle, soup boiler',
  ],
};

export const EQUIPMENT = [
  'fryer, frier, deep fryer, deep frier, deep fat fryer, deep fat frier, fat fryer, chip fryer, chip pan, frying machine, frying range, chip range, chip cooker, chip maker, chip machine, friteuse',
  'griddle, plancha, flat top, flat top grill, flat plate grill, fry top, burger grill, flat grill, breakfast grill',
  'microwave, microwave oven, micro oven',
  'toaster, toast machine, toast maker',
  'bratt pan, brat pan, tilting pan, braising pan, tilting skillet, tilt pan, tilt skillet, brazing pan',
  'steamer, steaming oven, steam cooker',
  'rice cooker, rice steamer, rice maker, rice boiler',
  'egg boiler, egg cooker',
  'pressure cooker',
  'slow cooker',
  'sous vide, water bath, immersion circulator, sous vide cooker, sous vide machine, sous vide bath, sous vide circulator, thermal circulator',
  'crepe maker, crepe machine, crepe griddle, crepe plate, crepiere, pancake maker, pancake machine, pancake griddle, crepe cooker',
  'waffle maker, waffle iron, waffle machine, waffle baker, waffle press, waffle grill, waffle toaster',
  'hot dog machine, hot dog roller, hot dog grill, hot dog roller grill, hot dog steamer, hot dog warmer, hot dog cooker, hot dog maker, sausage warmer, sausage roller grill, frankfurter warmer',
  'candy floss machine, candy floss maker, cotton candy machine, cotton candy maker, floss machine, floss maker',
  'popcorn machine, popcorn maker, popcorn popper',
  'hog roast, hog roaster, pig roaster, hog roast machine, hog roast oven, spit roast',
  'chocolate fountain',
  'patio heater, outdoor heater, terrace heater, garden heater',
  'suite, cookline',
];
