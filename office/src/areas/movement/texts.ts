import { defineTexts } from '../../i18n/language';

export const movementTexts = defineTexts({
  en: {
    area: 'Movement',
    fields: {
      name: 'Name',
      contact_email: 'Email',
      contact_phone: 'Phone',
      address: 'Address',
      payment_instructions: 'Payment instructions',
      privacy_notice: 'Privacy notice',
    },
    identity: 'Name and contact details',
    identityHint: 'Cards, receipts and consents show them.',
    paying: 'How to pay',
    payingOnline:
      'A payment gateway is set up, so people pay in the app. Without one, they would read this.',
    payingOffline:
      'No payment gateway is set up. People read this in the app, and you record their fee.',
    privacy: 'Privacy',
    noNotice: 'Registration opens once you publish a notice.',
    noticeVersion: (version: number) =>
      `This is version ${version}. Each consent records the version that was shown, so keep a copy before you change the text.`,
  },
  it: {
    area: 'Movimento',
    fields: {
      name: 'Nome',
      contact_email: 'Email',
      contact_phone: 'Telefono',
      address: 'Indirizzo',
      payment_instructions: 'Istruzioni per il pagamento',
      privacy_notice: 'Informativa privacy',
    },
    identity: 'Nome e recapiti',
    identityHint: 'Compaiono su tessere, ricevute e consensi.',
    paying: 'Come pagare',
    payingOnline:
      'Il servizio di pagamento è configurato, quindi si paga nell’app. Senza, comparirebbe questo testo.',
    payingOffline:
      'Non c’è un servizio di pagamento. Le persone leggono questo testo nell’app e tu registri la quota.',
    privacy: 'Privacy',
    noNotice: 'Le registrazioni aprono quando pubblichi l’informativa.',
    noticeVersion: (version) =>
      `Questa è la versione ${version}. Ogni consenso registra la versione mostrata: conserva una copia prima di cambiare il testo.`,
  },
});
