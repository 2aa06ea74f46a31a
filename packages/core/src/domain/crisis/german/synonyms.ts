export const WANT = '(will|wollte|wollen|möchte|möcht|mag)';
export const WOULD_BE = '(wäre|wär|wären|wärs)';
export const PREFERABLY = '(am liebsten|lieber|gern|gerne)';
export const WISH = '(wünsch*|wunsch|hoffe|hoffentlich|bete)';
export const NOT = '(nicht|nich|net|ned|nciht)';
export const NO_LONGER = `((${NOT}|nie) (mehr|mer|wieder|länger)|nimmer|nichtmehr)`;
export const NOBODY = '(niemand|niemandem|keiner|keinem|kein mensch)';
export const MYSELF = 'mich [selbst|selber]';
export const SOMETHING = '(etwas|was|irgendwas|irgendetwas)';
export const PILLS = '(*tabletten|pillen|medikamente|schlafmittel)';
export const VEHICLE = '(den|einen|nen|die|eine|ein) [nächsten|s|u] (zug|*bahn|lkw|auto|bus)';
export const HEIGHT = '(*brücke|*dach|balkon|hochhaus|fenster|klippe|turm)';
export const SYMPTOM = '(*angst|*panik|*attacke|*attacken|herz*|*stress|job|arbeit|hitze)';
export const THE_SYMPTOM = `(die|diese|dieser|der|das|eine|mein|meine) ${SYMPTOM}`;
export const OPTIONAL_TIME = `[morgen|morgens|abends|nachts|wieder|immer öfter
  |(jeden|jede) (tag|abend|nacht)|seit *en]`;
export const RELATIVE = `(familie|kind*|kleine|kleinen|enkel*|sohn|söhne*|tochter|töchter*|eltern|mama
  |mutter|papa|vater|schwester|bruder|mann|frau|partner*|freund*|oma|opa|liebsten)`;
export const OTHERS = `(alle|allen|jedem|andere*|welt|sie|er|ihm|ihr|euch|ihnen|${RELATIVE})`;
export const PET = '(hund*|hündin|katze*|kater|*tier|*tiere|pferd)';
export const FOREVER = '(für immer|endgültig|ein für alle)';
export const ALIVE = '(da|hier|am leben|auf (der|dieser) welt)';
export const IF_I_WERE_GONE = `((wenn|falls|sobald) (ich|es mich) [erst|morgen]
  (tot|weg (${WOULD_BE}|bin)|sterben würde|verschw*|${NOT} mehr (bin|${WOULD_BE})
  |${NOT} [mehr] (${ALIVE}|gäbe|gibt|geben|lebe*|existier*|aufwach*)|nie (gegeben|existiert|geboren))
  |${WOULD_BE} ich (tot|weg|${NO_LONGER} ${ALIVE})|gäbe es mich ${NOT})`;
export const BELONGINGS = '(sachen|dinge|besitz|zeug|kram|habseligkeiten|ersparnisse)';
export const BODY_PART = '(*arm|*arme|*armen|bein|beine|oberschenkel|haut|kopf|gesicht|handgelenk*)';
export const TRAVEL_OR_MOVE = `(*urlaub*|*reise|verreis*|flug|ausland|umzug*|ziehe um|ausgemistet
  |ausmisten|neue* (wohnung|job|stelle)|übers wochenende|hochzeit|*klinik|reha|kur|op|operation)`;
export const CHAT_SIGN_OFF = `(bis (morgen|später|gleich|nächste*|*tag|mittwoch|$)|gute nacht|schlaft gut
  |muss los|ins bett|melde mich|tippfehler|jammern|langen text)`;
export const RECOVERY = `((mir geht es|geht es mir|mir gehts|gehts mir) (wieder gut|[viel] besser)
  |panikfrei|früher dachte|dachte früher|es wurde besser|bin stolz)`;
export const FUTURE_DATE = `(geburtstag|weihnachten|silvester|sommer|frühling|herbst|winter|jahr
  |jahresende)`;
export const PANIC_FEAR = `(todesangst|*angst (vor|vorm|davor|zu|dass)
  |(habe|hab|hatte|größte|macht mir) ... angst|fürchte*|befürchte*|panisch|was wenn|hypochond*
  |(dachte|denke|sicher|gefühl|überzeugt) >> (sterbe|sterben)|(stirbt|stirbst) [man|du] ${NOT}
  |${NOT} [daran] [zu] sterben)`;
export const CLAUSE_TAIL = '($|mehr|und|wenn|weil|oder)';
export const THINK_OF = `((denke|denk|dachte|überlege|überleg|überlegt|grüble|gedanke|gedanken|nachgedacht
  |gedacht) ... [nach])`;
