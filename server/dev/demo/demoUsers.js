import { subMonths } from "date-fns/subMonths";
import sql from "sql-template-tag";
import { queryRows } from "../../src/db/query.js";
import { insertSession } from "../../src/modules/auth/sessionQueries.js";
import { normalizeProfile } from "../../src/modules/users/profileRules.js";
import { updateProfile, upsertUser } from "../../src/modules/users/userQueries.js";

// Fictional people. Those with a `description` are listed in the developer panel.
const PROFILES = {
  elif: {
    description: "İstanbul; mostly gives jobs",
    fullName: "Elif Aydın",
    city: "İstanbul",
    barRegistryNo: "54321",
    isVerified: true,
    phone: "0532 000 00 01",
    officeAddress: "Örnek Sokak No: 1/4, Şişli, İstanbul",
    taxOffice: "Şişli",
    taxNumber: "1111111111",
    iban: "TR33 0006 1005 1978 6457 8413 26",
  },
  deniz: {
    description: "Ankara; mostly takes jobs",
    fullName: "Deniz Şahin",
    city: "Ankara",
    barRegistryNo: "31877",
    isVerified: true,
    phone: "0532 000 00 02",
    officeAddress: "Örnek Caddesi No: 12/7, Çankaya, Ankara",
    taxOffice: "Kızılbey",
    taxNumber: "2222222222",
    iban: "TR32 0010 0099 9990 1234 5678 90",
  },
  selin: {
    description: "Ankara, No. 2 Bar",
    fullName: "Selin Er",
    city: "Ankara",
    isSecondBar: true,
    barRegistryNo: "1204",
    phone: "0532 000 00 03",
  },
  mert: {
    description: "İzmir",
    fullName: "Mert Koç",
    city: "İzmir",
    barRegistryNo: "14562",
    phone: "0532 000 00 04",
  },
  cagri: { fullName: "Çağrı Işık", city: "Bursa", barRegistryNo: "5120", isVerified: true },
  ipek: { fullName: "İpek Yıldırım", city: "İstanbul", barRegistryNo: "67240" },
  burak: { fullName: "Burak Öztürk", city: "İstanbul", barRegistryNo: "48915", isVerified: true },
  zeynep: { fullName: "Zeynep Karaosmanoğlu", city: "Antalya", barRegistryNo: "6033" },
  emre: { fullName: "Emre Güneş", city: "Kocaeli", barRegistryNo: "2871" },
  ayse: { fullName: "Ayşe Nur Demir", city: "İstanbul", barRegistryNo: "81006" },
};

export const DEMO_USERS = Object.entries(PROFILES).map(([key, { city, ...profile }]) => ({
  ...profile,
  key,
  email: `${key}@example.com`,
  barCity: city,
  homeCity: city,
}));

/** Creates the demo users, each with a session, and returns them by key as `users`. */
export async function seedUsers({ pool, clock }) {
  const now = clock.now();
  const users = {};

  for (const { key, email, isVerified, ...input } of DEMO_USERS) {
    const profile = normalizeProfile(input);
    const { id } = await upsertUser(pool, { email, language: "tr", now: subMonths(now, 14) });
    await updateProfile(pool, id, profile);
    if (isVerified)
      await queryRows(pool, sql`UPDATE users SET verified_at = ${now} WHERE id = ${id}`);

    const session = await insertSession(pool, { userId: id, now });
    users[key] = { ...profile, id, email, sessionId: session.id, token: session.token };
  }

  return { users };
}
