import type { Texts } from '../../texts';

export default {
  nameNeedsLetter: 'Utilisez au moins une lettre dans le nom.',
  nameTaken: 'Une autre boutique porte ce nom. Choisissez-en un autre ou ajoutez-y votre ville.',
  nameFixed:
    'Nous avons vérifié ce nom : seule son orthographe peut changer ici. Pour un nouveau nom, écrivez à l’assistance.',
  onlyOne: 'Vous avez déjà une boutique.',
  notice: {
    verified: '{{name}} est vérifiée. Votre boutique est désormais visible.',
    suspended: 'La boutique {{name}} est suspendue.',
    suspendedBecause: 'La boutique {{name}} est suspendue : {{note}}',
    renamed: 'Votre boutique s’appelle désormais {{name}}.',
  },
  none: 'Ouvrez votre boutique',
  noneHint: 'Vendez des produits, achetez à des particuliers et proposez des réparations.',
  create: 'Créer la boutique',
  edit: 'Modifier la boutique',
  details: 'Fiche de la boutique',
  saved: 'Votre boutique est enregistrée.',
  pending: 'En attente de vérification',
  pendingHint:
    'Votre boutique reste invisible tant que nous ne l’avons pas vérifiée. Nous vous préviendrons.',
  suspended: 'Votre boutique est suspendue',
  suspendedHint:
    'Elle est masquée et ne peut rien conclure de nouveau. Vous pouvez encore discuter, refuser et terminer ce qui a été convenu.',
  form: {
    logo: 'Logo',
    chooseLogo: 'Choisir un logo',
    changeLogo: 'Changer de logo',
    removeLogo: 'Retirer le logo',
    name: 'Nom de la boutique',
    nameHint: 'Votre nom commercial. Une fois vérifié, seule l’assistance peut le changer.',
    description: 'Description',
    city: 'Ville',
    street: 'Adresse',
    streetHint: 'Visible par les personnes qui vous apportent un article ou un appareil.',
    shipping: 'Frais de livraison',
    shippingHint: 'Facturés une fois par commande. Laissez vide pour livrer gratuitement.',
    acceptsOffers: 'Recevoir des offres',
    acceptsOffersHint: 'Les particuliers peuvent vous proposer leurs articles.',
    acceptsRepairs: 'Proposer des réparations',
    acceptsRepairsHint: 'Les clients peuvent vous demander un devis.',
    checkedFirst: 'Nous vérifions chaque boutique avant de la rendre visible.',
    save: 'Enregistrer',
  },
} satisfies Texts['myStore'];
