import { priceCentsRange } from '@marketplace/contract/limits';

/** Long words and high amounts, as real people bring them. */
export const long = {
  name: 'Maximiliane-Friederike von Hohenzollern-Sigmaringen',
  storeName: 'Gebrauchtelektronikfachgeschäft am Rheinufer',
  title: 'Spiegelreflexkamera mit Weitwinkelobjektiv, Ersatzakku und Originalverpackung',
  text: 'Kaum benutzt und immer trocken gelagert.\n\nMehr unter https://example.com/gebrauchsanweisungen/spiegelreflexkamera.pdf',
  cents: priceCentsRange.max,
};
