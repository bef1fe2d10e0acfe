import type { Texts } from '../../texts';

export default {
  choose: 'Wählen Sie ein Geschäft.',
  ownStore: 'Das ist Ihr eigenes Geschäft. Wählen Sie ein anderes.',
  notTaking: {
    offers:
      'Dieses Geschäft nimmt gerade keine Angebote an. Wählen Sie ein anderes; alles andere bleibt erhalten.',
    repairs:
      'Dieses Geschäft nimmt gerade keine Reparaturen an. Wählen Sie ein anderes; alles andere bleibt erhalten.',
  },
} satisfies Texts['stores'];
