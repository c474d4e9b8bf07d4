import { randomUUID } from "node:crypto";
import { subDays } from "date-fns/subDays";
import { subMinutes } from "date-fns/subMinutes";
import sql from "sql-template-tag";
import { queryRows } from "../../src/db/query.js";
import { markThreadRead, sendMessage } from "../../src/modules/messages/messageService.js";
import { insertThread } from "../../src/modules/messages/threadCreationQueries.js";

// Each message is [sender, minutes ago, text].
const CONVERSATIONS = [
  {
    jobKey: "witnessHearing",
    endsUnread: true,
    messages: [
      ["elif", 52, "Merhaba meslektaşım, yarınki kendi duruşmanız saat kaçta?"],
      ["deniz", 47, "Merhaba, 11.00'de, aynı binada."],
      ["elif", 41, "İki tanık dinlenecek, yaklaşık 45 dakika sürer. Yetişir misiniz?"],
      ["deniz", 8, "Yetişirim. Listede üçüncü sıradayız."],
    ],
  },
  {
    venueName: "Ankara Adliyesi (Sıhhiye)",
    endsUnread: true,
    messages: [
      ["selin", 95, "Merhaba, hâlâ adliyede misiniz? Kalemden bir örnek alınması gerekiyor."],
      ["elif", 90, "Evet, öğlene kadar buradayım."],
      ["selin", 37, "Çok teşekkür ederim, örnek elime ulaştı."],
    ],
  },
  {
    jobKey: "takenHearing",
    messages: [
      ["mert", 1500, "Talimatları dosya bilgilerine ekledim."],
      ["elif", 1480, "Gördüm, teşekkürler. Duruşmadan sonra tutanağı iletirim."],
    ],
  },
  {
    jobKey: "claimedHearing",
    messages: [
      ["elif", 4400, "Karşı taraf mazeret bildirirse takdiri mahkemeye bırakabilirsiniz."],
      ["cagri", 4380, "Anlaşıldı, iyi çalışmalar."],
    ],
  },
];

async function seedConversation(dependencies, { users, jobs, now }, conversation) {
  const { jobKey, venueName, endsUnread, messages } = conversation;
  const memberIds = [...new Set(messages.map(([sender]) => users[sender].id))].sort();
  const thread = { memberIds, jobId: jobs[jobKey]?.id, venueName, now };
  const threadId = await insertThread(dependencies.pool, thread);

  for (const [sender, minutesAgo, text] of messages) {
    dependencies.clock.set(subMinutes(now, minutesAgo));
    await sendMessage(dependencies, {
      threadId,
      senderId: users[sender].id,
      clientMessageId: randomUUID(),
      text,
    });
  }
  const sequence = endsUnread ? messages.length - 1 : messages.length;
  for (const userId of memberIds)
    await markThreadRead(dependencies, { threadId, userId, sequence });
}

export async function seedMessages(dependencies, { users, jobs }) {
  const context = { users, jobs, now: dependencies.clock.now() };
  for (const conversation of CONVERSATIONS)
    await seedConversation(dependencies, context, conversation);
}

/** Leaves only the last two days of the demo jobs' notifications unread. */
export async function seedNotificationReads({ pool, clock }) {
  await queryRows(
    pool,
    sql`UPDATE notifications SET read_at = created_at WHERE created_at < ${subDays(clock.now(), 2)}`,
  );
}
