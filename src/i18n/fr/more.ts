export const more = {
  profileSubtitle: 'Résident permanent depuis le {{date}}',
  reports: 'Rapports',
  appearance: 'Apparence',
  appearances: { SYSTEM: 'Système', LIGHT: 'Claire', DARK: 'Sombre' },
  language: 'Langue',
  languages: { SYSTEM: 'Système', en: 'English', fr: 'Français' },
  settingNotSaved: 'Ce réglage n’a pas pu être enregistré et sera perdu au redémarrage.',
  about: 'À propos et avis',
  signOut: 'Se déconnecter',
  signOutTitle: 'Se déconnecter?',
  signOutMessage:
    'Vos données sont sauvegardées. Vous les retrouverez à votre prochaine connexion.',
  signOutUnsynced_one:
    '{{count, number}} élément n’est pas encore synchronisé. Il reste sur ce téléphone et le sera à votre prochaine connexion ici.',
  signOutUnsynced_other:
    '{{count, number}} éléments ne sont pas encore synchronisés. Ils restent sur ce téléphone et le seront à votre prochaine connexion ici.',
  signOutUnsaved:
    'Vos dernières modifications n’ont pas pu être enregistrées sur ce téléphone. Si vous vous déconnectez maintenant, elles pourraient être perdues.',
  signOutFailed: 'La déconnexion a échoué. Veuillez réessayer.',
  deleteAccount: 'Supprimer le compte',
};

export const about = {
  title: 'À propos',
  version: 'Version {{version}}',
  disclaimerTitle: 'Indépendante et non officielle',
  disclaimer:
    'Cette application n’a aucun lien avec le gouvernement du Canada. Elle donne des estimations seulement, et non des conseils juridiques ou en immigration. Elle ne fait que compter les jours : les impôts, la langue et d’autres conditions s’appliquent aussi. Vérifiez vos résultats auprès des sources officielles avant de présenter une demande.',
  privacyTitle: 'Vos données',
  privacy:
    'Votre position est lue une seule fois, quand vous notez un passage, et jamais en arrière-plan. Vos données sont conservées sur ce téléphone et dans votre compte, et elles sont chiffrées pendant leur transmission. Vous pouvez les supprimer en tout temps sous Plus. Il n’y a ni publicité ni abonnement.',
  sourcesTitle: 'Sources officielles',
  whoCanApply: 'Qui peut demander la citoyenneté',
  calculator: 'Calculatrice de la période de présence effective d’IRCC',
  calculatorUrl: 'https://eservices.cic.gc.ca/rescalc/resCalcStartNew.do?lang=fr',
};
