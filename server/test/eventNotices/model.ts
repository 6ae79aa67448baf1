/**
 * The notice rules for one free event, written out plainly and with nothing
 * from the product. Time is in minutes from a midnight in winter.
 */
const DAY = 24 * 60;
const LENGTH = 120;

const midnightOf = (minute: number) => minute - (minute % DAY);
const isNight = (minute: number) =>
  minute % DAY >= 22 * 60 || minute % DAY < 8 * 60;

const REMINDERS = {
  week_before: (start) => start - 7 * DAY,
  evening_before: (start) => midnightOf(start) - 6 * 60,
  two_hours: (start) => start - 120,
  half_hour: (start) => start - 30,
};

export class Model {
  cancelled = false;
  changeDueAt: number | undefined;
  /** Reminders whose time is up to here are behind us. */
  remindedTo = 0;
  beforeEdits;
  people;

  constructor(
    public now: number,
    public plan: { start: number; venue: string },
    public seats: number,
    headcount: number,
  ) {
    this.people = Array.from({ length: headcount }, () => ({
      topicOn: true,
      quietHours: true,
      usual: ['evening_before', 'two_hours'],
      ticket: undefined,
      wantsSeat: false,
      inbox: [],
      pushed: [],
      held: [],
    }));
  }

  get holders() {
    return this.people.filter(({ ticket }) => ticket);
  }
  get isOpen() {
    return !this.cancelled && this.now < this.plan.start;
  }
  get settledPlan() {
    return this.changeDueAt > this.now ? this.beforeEdits : this.plan;
  }
  get isFull() {
    return this.holders.length >= this.seats;
  }

  tell(person, notice: string, mayWait = false, stillTrue = () => true) {
    if (!person.topicOn) return;
    person.inbox.push(notice);
    this.push(person, notice, mayWait, stillTrue);
  }

  push(person, notice: string, mayWait: boolean, stillTrue) {
    if (mayWait && person.quietHours && isNight(this.now)) {
      const morning = midnightOf(this.now + 120) + 8 * 60;
      person.held.push({ notice, morning, stillTrue });
    } else person.pushed.push(notice);
  }

  // Each action says whether the server should accept it.

  book(person) {
    if (person.ticket) return true;
    if (!this.isOpen || this.isFull) return false;
    person.ticket = { bookedAt: this.now, told: this.plan, reminders: null };
    person.wantsSeat = false;
    this.tell(person, 'ticket_booked');
    return true;
  }

  cancelTicket(person) {
    if (this.isOpen) person.ticket = undefined;
    return this.isOpen;
  }

  askForSeat(person) {
    const accepted = this.isOpen && this.isFull && !person.ticket;
    person.wantsSeat ||= accepted;
    return accepted;
  }

  edit(changes) {
    const was = this.plan;
    const plan = { ...was, ...changes };
    if (plan.start === was.start && plan.venue === was.venue) return true;
    if (this.cancelled) return false;
    if (this.changeDueAt === undefined) {
      this.changeDueAt = this.now + 2;
      this.beforeEdits = { ...was, remindedTo: this.remindedTo };
    }
    const { start, remindedTo } = this.beforeEdits;
    if (Math.min(start, was.start, plan.start) - this.now <= 180)
      this.changeDueAt = this.now;
    this.remindedTo = plan.start === start ? remindedTo : this.now;
    this.plan = plan;
    return true;
  }

  write() {
    const { now, plan } = this;
    const farOff = plan.start - now > DAY || now - (plan.start + LENGTH) >= DAY;
    for (const person of this.holders) {
      const { ticket } = person;
      this.tell(
        person,
        'event_message',
        farOff,
        () => person.ticket === ticket && this.now < now + 3 * DAY,
      );
    }
    return !this.cancelled;
  }

  cancelEvent() {
    if (!this.cancelled && this.now >= this.plan.start + LENGTH) return false;
    this.cancelled = true;
    for (const person of this.holders) {
      person.ticket = undefined;
      this.tell(person, 'event_cancelled');
    }
    return true;
  }

  // What falls due by itself.

  sendChange(person) {
    const { ticket } = person;
    const { plan, now } = this;
    const was = ticket.told;
    const changed = ['start', 'venue'].filter(
      (fact) => was[fact] !== plan[fact],
    );
    const uselessFrom = Math.max(was.start, plan.start) + LENGTH;
    if (changed.length === 0 || !person.topicOn || now >= uselessFrom) return;
    ticket.told = plan;
    const notice = `event_changed ${changed.map((fact) => `${was[fact]}>${plan[fact]}`).join(' ')}`;
    person.held = person.held.filter((push) => push.notice !== notice);
    this.tell(
      person,
      notice,
      Math.min(was.start, plan.start) - now > DAY,
      () =>
        person.ticket === ticket &&
        this.now < uselessFrom &&
        changed.every((fact) => this.settledPlan[fact] === plan[fact]),
    );
  }

  remind(person) {
    const { reminders, bookedAt } = person.ticket;
    const anyDue = (reminders ?? person.usual)
      .map((name) => REMINDERS[name](this.plan.start))
      .some((at) => at > Math.max(bookedAt, this.remindedTo) && at <= this.now);
    if (anyDue && this.isOpen)
      this.tell(person, `event_reminder ${this.plan.start} ${this.plan.venue}`);
  }

  releaseHeld(person) {
    const due = person.held.filter(({ morning }) => morning <= this.now);
    person.held = person.held.filter((push) => !due.includes(push));
    for (const { notice, stillTrue } of due)
      if (person.topicOn && stillTrue())
        this.push(person, notice, true, stillTrue);
  }

  settle() {
    this.people.forEach((person) => this.releaseHeld(person));
    if (this.changeDueAt <= this.now) {
      this.changeDueAt = undefined;
      this.holders.forEach((person) => this.sendChange(person));
    }
    if (this.changeDueAt === undefined) {
      this.holders.forEach((person) => this.remind(person));
      this.remindedTo = this.now;
    }
    for (const person of this.people.filter(({ wantsSeat }) => wantsSeat)) {
      const told = this.isOpen && !this.isFull && person.topicOn;
      if (told) this.tell(person, 'seat_available');
      if (told || this.now >= this.plan.start + LENGTH)
        person.wantsSeat = false;
    }
  }
}
