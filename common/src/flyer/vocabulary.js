// The word classes of English and Spanish flyers, in the term format of `joinTerms` and without accents.

export const EVENT_NOUNS = `
  agm anniversary appeal assembly auction audition award ball banquet baptism barbecue bash bazaar bbq bee bingo
  birthday blessing bonfire break breakfast brunch camp campout carnival carol ceilidh celebration ceremony challenge
  championship christening class classes clean-?up clinic communion competition concert conference consultation contest cook-?off
  cookout course crawl cup dance day derby dinner disco drive eve evening exam excursion exhibition expo extravaganza
  fair farewell fayre feast fest festival fete final forum fundraiser gala gathering graduation half.term hike holiday hunt
  incursion inset interview invitational jamboree launch lecture lesson lunch luncheon marathon market mass matinee meet
  meeting mitzvah morning movie musical nativity night open_house orientation outing pageant panto pantomime parade party
  performance photo photograph picnic play playdate potluck practice presentation production prom quiz race rally reception
  recital regatta rehearsal residential retreat reunion ride run sale screening scrimmage seminar service session show
  showcase shower sizzle sleepover social spectacular stall story_?time supper swap talk tea test tour tournament
  training trial trip trivia trunk.or.treat try-?out visit walk wash wedding week workshop [a-z-]{2,12}thon \\d{1,2}k
  acampada asamblea boda campamento carnaval carrera cena charla concierto concurso cumpleanos desfile ensayo
  entrenamiento examen feria fiesta funcion graduacion jornada mercadillo merienda partido taller torneo vacaciones
  venta visita`;

export const LOCATION_NOUNS = `
  arena auditorium ave avenue beach blacktop blvd boulevard building cafe cafeteria campus canteen cathedral center
  centre chapel church clubhouse commons? complex courts? courtyard crescent diamond dr fields?
  foyer gardens? green grounds? gym gymnasium hall hotel inn lane lawn library ln lobby lot mpr office oval park
  pavilion pitch playground plaza pool pub quad rd rec reserve rink road [a-z]{0,8}rooms? square st stadium street studio suite theater
  theatre zoom`;

/** Spanish names a place with its noun first. */
export const LEADING_LOCATION_NOUNS = `
  auditorio aula avenida biblioteca calle campo comedor gimnasio iglesia pabellon parque patio plaza polideportivo sala
  salon`;

export const ORGANIZER_NOUNS = `
  academy association boosters college committee council department district elementary friends_of high kindergarten
  (?:dental|medical)_(?:practice|clinic) juniors infants kindy league middle montessori recreation nursery p_?&_?[cf] parish pre-?school primary ptf?a pto ptsa school society
  foundation orthodontics pa?ediatrics trust ymca ampa ceip colegio escuela`;

/** A number after one of these identifies something, and is no day or hour. */
export const NUMBERED_NOUNS = `
  ages? aged court diamond division field game grades? gr issue level match number oval pack page phase pitch rd rink
  rm room round session stage term troop under unit vol volume week wk years? yrs? aula curso edad jornada sala`;

/** A number before one of these is a quantity. */
export const UNIT_NOUNS = `
  anniversary annual birthday cups? days? grades? graders? hours? km miles? mins? minutes? months off percent price
  weeks years? yrs anos cumpleanos euros`;

/** A chapter and verse after one of these has the form of a time. */
export const SCRIPTURE_BOOKS = `
  acts corinthians ephesians exodus genesis hebrews isaiah jeremiah john luke mark matthew proverbs psalms? romans`;

/** The names of days in which the weekday is part of the name. */
export const FEAST_DAYS = `
  ash_wednesday bank_holiday_monday easter_(?:saturday|sunday|monday) good_friday holy_(?:thursday|saturday)
  maundy_thursday (?:mothering|palm|remembrance)_sunday shrove_tuesday`;

export const LIST_HEADINGS = `
  agenda at_a_glance bulletin calendars? coming_up dates diary draw events fixtures? gazette highlights itinerary
  looking_ahead news newsletter notices programme reminders? schedule season(?!_[a-z]) this_(?:week|month|term) timetable
  upcoming what'?s_(?:on|happening) boletin calendario eventos fechas horario`;

export const FIELD_LABELS = `
  bus w/c commencing activity address away dates? days? description details end event ground h/a home home/away kick.?off k\\.?o location
  match notes? opponents? opposition place rd re round start subject team times? tip.?off title runs? versus vs venue week what when where who
  wk actividad asunto cuando dia donde evento fecha hora lugar rival`;

/** Marks practical information and slogans, which name no event. */
export const DETAIL_TERMS = `
  admission all_ages all_welcome available book_now bring call cash contact cost dear details donations? don'?t_miss
  e-?mail entry everyone fees? free_(?:entry|event|for|parking|to) hello hey hi info invited? invites join_us mark_your more_info
  per_(?:child|person|family|adult) phone please presents? prices? prizes proceeds provided questions rain_or_shine
  faithfully best_wishes warmly refreshments regards required save_the_date sincerely (?:sponsored|hosted|directed|written|lyrics|music|organi[sz]ed)_by in_aid_of tb[acd] tel thank_you thanks
  tickets? wear entrada estimadas gratis invitamos precio`;

/** Verbs and pronouns that occur in sentences and seldom in names. */
export const SENTENCE_WORDS = `
  are be been can come could delighted forget going had happy has have held hold holding hope host hosting i invite
  invited invites is it join like looking marks must need note our please pleased remember remind scheduled shall
  should (?:starts?|begins?|ends|finishes|closes|reopens|runs)_(?:at|on|from) takes? taking that there they this us was we were which will would you your [a-z]{1,5}'(?:ll|re|ve|t)
  it's celebrara celebraremos es esta estan habra invitamos os sera tendra tendremos`;

export const FUNCTION_WORDS = `
  a about after again all also an and approx approximately around as at before between both but by during each every
  followed for from her his if in into its my next not now of on only or sharp so the their then these through till to
  until up when where with al con de del desde el en hasta la las los nuestra nuestro para por que se su un una y`;

/** Verbs and generic nouns that end a name within a sentence. */
export const CONNECTING_WORDS = `
  announce annual arranged attend attending begin beginning begins booked celebrate changed child children coming
  confirm date due excited families finish finishes go happening having help kicks know leave leaves let lugar moved
  off organised organized parents perform performing place planned planning postponed present pupils reminder
  rescheduled return returning returns running runs see set start starts starting students taken travell?ing welcome writing`;

export const DEADLINE_TERMS = `
  r\\.?s\\.?v\\.?p regrets payable deadline due(?!_to) closing_date expires? valid no_later_than early.bird on_sale reply
  last_day_to_(?:order|register|pay|book|enter|sign|apply) cut-?off (?:rain|snow|reserve|back-?up|weather)_?date in_case_of if_(?:wet|it_rains)
  (?:entries|entry|registrations?|bookings?|applications?|orders?|nominations|sales|enrol+ments?|offer)_(?:close|end|open)s?
  plazo fecha_limite confirmar? antes_del?`;

/** What a reader hands in or buys ahead of an event. */
export const PREREQUISITE_NOUNS = `
  applications? balance deposits? donations? entries fees? forms? money orders? payments? slips? tickets?`;

export const PAST_TERMS = `
  (?:beat|lost|drew)(?=.{1,40}\\d-\\d) was were took_place raised enjoyed congratulations happy_birthday_to well_done thanks?_(?:you_)?(?:to|for) went came won defeated awarded_to visited
  attended last_(?:week|month|year|term|night|meeting|seen) gracias_a fue`;

export const PUBLICATION_TERMS = `
  adopted approved effective issue issued edition newsletter bulletin printed published updated revised rev(?=\\W*$) posted dated vol as_of correct_at
  week_(?:of|beginning|commencing|ending) w/c born dob date_of_birth boletin circular`;

export const ARRIVAL_TERMS = `
  arrive arrivals? arriving assemble check.?in doors? drop.?off gates? line.?up meet(?!_the) registration seated
  set.?up sign.?in warm.?ups? apertura llegada puertas`;

export const ENDING_TERMS = `
  back_(?:at|by|to) (?:come|arrive|get)_(?:home|back) carriages closes? collect collected collection concludes? concluding end ending ends finish finishes finishing
  pick.?up picked_up return returning returns till until hasta regreso termina`;

export const OPENING_HOURS_TERMS = `
  (?:office|opening|business|store|shop|library|regular)_(?:hours|times|is_open|open) open_daily horario_de_atencion`;
