export const account = {
  email: 'Courriel',
  password: 'Mot de passe',
  validation: {
    emailRequired: 'Entrez votre adresse courriel.',
    emailInvalid: 'Entrez une adresse complète, comme nom@example.com.',
    passwordRequired: 'Entrez un mot de passe.',
  },
  failures: {
    accountDisabled: 'Ce compte a été désactivé. La connexion est impossible.',
    emailInUse:
      'Cette adresse a déjà un compte, avec un autre mot de passe ou mode de connexion. Réessayez ou réinitialisez votre mot de passe.',
    googleCancelled: 'La connexion avec Google a été annulée.',
    googleFailed:
      'La connexion avec Google a échoué. Réessayez ou utilisez votre courriel et votre mot de passe.',
    invalidCredentials: 'Ce courriel et ce mot de passe ne correspondent à aucun compte.',
    invalidEmail: 'Cette adresse courriel n’est pas valide. Vérifiez-la.',
    network: 'Aucune connexion. Vérifiez votre réseau et réessayez.',
    tooManyAttempts: 'Trop de tentatives. Attendez quelques minutes et réessayez.',
    unexpected: 'Une erreur s’est produite. Veuillez réessayer.',
    weakPassword: 'Un nouveau compte exige un mot de passe d’au moins {{minLength}} caractères.',
  },
  welcome: {
    tagline: 'Un seul geste à la frontière.\nSachez quand vous aurez 1 095 jours.',
    showPassword: 'Afficher le mot de passe',
    hidePassword: 'Masquer le mot de passe',
    submit: 'Se connecter ou s’inscrire',
    forgotPassword: 'Mot de passe oublié?',
    or: 'ou',
    google: 'Continuer avec Google',
    disclaimer:
      'Application indépendante et non officielle. Estimations seulement, sans conseil juridique ou en immigration. Vérifiez vos résultats auprès des sources officielles.',
  },
  create: {
    title: 'Créer un compte?',
    message:
      'Aucun compte ne correspond à ce courriel et à ce mot de passe. Si c’est votre première visite, vérifiez votre adresse :',
    returningUser: 'Vous avez déjà un compte? Réessayez ou réinitialisez votre mot de passe.',
    confirm: 'Créer le compte',
    cancel: 'Réessayer',
  },
  reset: {
    title: 'Nouveau mot de passe',
    formTitle: 'Mot de passe oublié?',
    message:
      'Entrez l’adresse courriel de votre compte. Nous vous enverrons un lien pour choisir un nouveau mot de passe.',
    submit: 'Envoyer le lien',
    sentTitle: 'Consultez vos courriels',
    sentMessage:
      'Si {{email}} a un compte, un lien est en route. Il peut prendre quelques minutes et se retrouver dans vos pourriels.',
    backToSignIn: 'Retour à la connexion',
    changeAddress: 'Utiliser une autre adresse',
  },
  deletion: {
    title: 'Supprimer le compte',
    warningTitle: 'Cette action est irréversible',
    warning:
      'Tout ce qui est enregistré pour {{email}} sera supprimé de ce téléphone et de votre sauvegarde.',
    trips: 'Voyages, passages et positions',
    documents: 'Documents et rapports',
    profile: 'Profil, projets et résultats',
    confirmationWord: 'SUPPRIMER',
    confirmationLabel: 'Tapez {{word}} pour confirmer',
    submit: 'Supprimer mon compte',
    offline: 'Connectez-vous à Internet pour supprimer votre compte.',
    progressTitle: 'Suppression du compte…',
    progressMessage: 'Un long historique peut prendre une minute.',
    failedTitle: 'La suppression n’est pas terminée',
    failedMessage:
      'Certaines de vos données sont peut-être encore conservées. Vérifiez votre connexion, puis réessayez.',
    signOut: 'Se déconnecter quand même',
    done: 'Votre compte a été supprimé.',
    unconfirmed:
      'Vos données ont été effacées de ce téléphone, mais la suppression du compte n’a pas pu être confirmée. Si vous pouvez encore vous connecter, supprimez-le de nouveau.',
  },
  crash: {
    title: 'Une erreur s’est produite',
    message:
      'Vos voyages et passages enregistrés sont intacts. Rechargez l’application pour continuer.',
    reload: 'Recharger',
  },
};
