import { defineTexts } from '../../i18n/language';

export const membershipTexts = defineTexts({
  en: {
    area: 'Memberships',
    hint: 'Open a person to record a fee, revoke a card or restore it.',
    year: 'Year',
    yearBefore: 'Year before',
    yearAfter: 'Year after',
    show: { paid: 'Paid', unpaid: 'Awaiting payment', revoked: 'Revoked' },
    member: 'Member',
    card: 'Card',
    fee: 'Fee',
    paidOn: 'Paid on',
    none: (year: number) => `Nobody is on this list for ${year}`,
    noneHint:
      'People join in the app, or at the desk: find them under People and record the fee.',
    file: 'members',

    fees: 'Yearly fee',
    feesHint:
      'A fee holds from its year until you set another. Those who already paid owe nothing more.',
    fromYear: 'From the year',
    inForce: 'In force',
    planned: 'Planned',
    past: 'Past',
    setFee: 'Set a fee',
    feeSet: 'The fee is set',
    noFee: 'No fee is set',
    noFeeHint: 'Nobody can join until you set one.',

    membership: 'Membership',
    cardNumber: (number: string) => `Card no. ${number}`,
    neverJoined: 'This person has never joined.',
    record: 'Record a fee',
    recordHint: (name: string) =>
      `For a fee that ${name} paid at the desk or by transfer. It activates the card and emails a receipt, and can’t be undone.`,
    recorded: 'The fee is recorded',
    revoke: 'Revoke',
    revokeTitle: (name: string) => `Revoke the membership of ${name}?`,
    revokeHint:
      'The card stops working, and they can’t rejoin until you lift this. Their tickets for coming members-only events are cancelled and refunded. The fee is not.',
    revoked: 'The membership is revoked',
    lift: 'Lift the revocation',
    liftTitle: (name: string) => `Restore the membership of ${name}?`,
    liftHint: 'The card works again. Cancelled tickets have to be booked anew.',
    lifted: 'The membership is restored',
  },
  it: {
    area: 'Iscrizioni',
    hint: 'Apri una persona per registrare una quota, revocare la tessera o ripristinarla.',
    year: 'Anno',
    yearBefore: 'Anno precedente',
    yearAfter: 'Anno successivo',
    show: { paid: 'Pagate', unpaid: 'Da pagare', revoked: 'Revocate' },
    member: 'Persona',
    card: 'Tessera',
    fee: 'Quota',
    paidOn: 'Pagata il',
    none: (year) => `Nessuno in questo elenco per il ${year}`,
    noneHint:
      'Ci si iscrive nell’app oppure in sede: cerca la persona in Persone e registra la quota.',
    file: 'iscritti',

    fees: 'Quota annuale',
    feesHint:
      'Una quota vale dal suo anno finché non ne fissi un’altra. Chi ha già pagato non deve altro.',
    fromYear: 'Dall’anno',
    inForce: 'In vigore',
    planned: 'Prevista',
    past: 'Passata',
    setFee: 'Fissa una quota',
    feeSet: 'Quota fissata',
    noFee: 'Nessuna quota fissata',
    noFeeHint: 'Finché manca, nessuno può iscriversi.',

    membership: 'Iscrizione',
    cardNumber: (number) => `Tessera n. ${number}`,
    neverJoined: 'Questa persona non si è mai iscritta.',
    record: 'Registra una quota',
    recordHint: (name) =>
      `Per una quota che ${name} ha pagato in sede o con bonifico. Attiva la tessera, invia la ricevuta e non si può annullare.`,
    recorded: 'Quota registrata',
    revoke: 'Revoca',
    revokeTitle: (name) => `Revocare l’iscrizione di ${name}?`,
    revokeHint:
      'La tessera smette di valere e la persona non può iscriversi finché non togli la revoca. I suoi biglietti per i prossimi eventi riservati vengono annullati e rimborsati. La quota no.',
    revoked: 'Iscrizione revocata',
    lift: 'Togli la revoca',
    liftTitle: (name) => `Ripristinare l’iscrizione di ${name}?`,
    liftHint:
      'La tessera torna valida. I biglietti annullati vanno prenotati di nuovo.',
    lifted: 'Iscrizione ripristinata',
  },
});
