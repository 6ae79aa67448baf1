import type { Role } from '@arengo/contract/core';

export const TEST_PASSWORD = 'piazza-grande';

export interface TestLogin {
  first_name: string;
  last_name: string;
  roles: Role[];
}

/** By username. Each has the address `<username>@arengo.test`. */
export const TEST_LOGINS = {
  member: { first_name: 'Giulia', last_name: 'Ferraro', roles: [] },
  supporter: { first_name: 'Luca', last_name: 'Bellini', roles: [] },
  staff: { first_name: 'Marco', last_name: 'Rinaldi', roles: ['staff'] },
  reviewer: { first_name: 'Elena', last_name: 'Sartori', roles: ['reviewer'] },
  moderator: { first_name: 'Sara', last_name: 'Mancuso', roles: ['moderator'] },
  editor: { first_name: 'Paolo', last_name: 'Venturi', roles: ['editor'] },
  admin: { first_name: 'Anna', last_name: 'Colombo', roles: ['admin'] },
} satisfies Record<string, TestLogin>;
