import type { Texts } from '../../texts';

export default {
  invalid: 'Vérifiez les champs signalés.',
  unreadable: 'La requête est illisible.',
  signedOut: 'Connectez-vous pour continuer.',
  adminsOnly: 'Seul un administrateur peut faire cela.',
  notFound: 'Cet élément est introuvable.',
  otherPartysMove: 'Cette étape revient à l’autre partie.',
  statusChanged: 'La situation a changé entre-temps : cette étape n’est plus possible.',
  keyReused: 'Cela a déjà été envoyé, avec d’autres informations.',
  tooLarge: 'C’est trop volumineux pour être envoyé.',
  tooFast: 'Trop de tentatives. Patientez un instant, puis réessayez.',
  internal: 'Un problème est survenu de notre côté. Réessayez dans un instant.',
  unavailable: 'Le service est momentanément indisponible. Réessayez dans un instant.',
  photosUnavailable:
    'Les photos ne peuvent être ni enregistrées ni affichées pour le moment. Réessayez dans un instant.',
} satisfies Texts['errors'];
