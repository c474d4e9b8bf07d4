const LOCALES = { en: "en-GB", tr: "tr-TR" };

const JOB_TYPE_LABELS = {
  hearing: { en: "Hearing", tr: "Duruşma" },
  police_statement: { en: "Police statement", tr: "Karakol ifadesi" },
  file_review: { en: "File review", tr: "Dosya inceleme" },
  filing: { en: "Filing", tr: "Evrak teslimi" },
  enforcement_office: { en: "Enforcement office", tr: "İcra dairesi" },
  other: { en: "Job", tr: "Görev" },
};

/** The push title and mail subject of each NotificationType. */
export const NOTIFICATION_TITLES = {
  application_received: { en: "New application", tr: "Yeni başvuru" },
  job_assigned: { en: "You were assigned a job", tr: "Görevlendirildiniz" },
  application_rejected: { en: "Another colleague was chosen", tr: "Başka bir meslektaş seçildi" },
  job_changed: { en: "A job you applied to has changed", tr: "Başvurduğunuz ilan değişti" },
  job_cancelled: { en: "A job was cancelled", tr: "Görev iptal edildi" },
  job_acknowledged: { en: "Your colleague will attend", tr: "Meslektaşınız katılacağını bildirdi" },
  assignee_arrived: { en: "Your colleague has arrived", tr: "Meslektaşınız görev yerine ulaştı" },
  job_unassigned: { en: "An assignment has ended", tr: "Görevlendirme sona erdi" },
  job_reopened: { en: "A job is open again", tr: "İlan yeniden başvuruya açıldı" },
  job_marked_done: { en: "A job awaits your confirmation", tr: "Görev onayınızı bekliyor" },
  completion_rejected: {
    en: "A job was marked as not done",
    tr: "Görevin tamamlandığına itiraz edildi",
  },
  auto_completion_due: {
    en: "A job completes automatically in 24 hours",
    tr: "Görev 24 saat içinde otomatik onaylanacak",
  },
  job_completed: { en: "A job was completed", tr: "Görev tamamlandı" },
  review_received: { en: "You have a new review", tr: "Yeni bir değerlendirme aldınız" },
  job_reminder: { en: "You have a job tomorrow", tr: "Yarın bir göreviniz var" },
  job_still_open: {
    en: "Tomorrow's job is still unassigned",
    tr: "Yarınki ilanınız için henüz kimse görevlendirilmedi",
  },
  acknowledgement_missing: {
    en: "Attendance tomorrow is not confirmed yet",
    tr: "Yarınki göreve katılım henüz teyit edilmedi",
  },
  case_details_changed: { en: "Case details were updated", tr: "Dosya bilgileri güncellendi" },
  attachment_added: { en: "A file was added", tr: "Yeni belge eklendi" },
  fee_paid: { en: "Your fee was marked as paid", tr: "Ücretiniz ödendi olarak işaretlendi" },
  fee_received: { en: "Your payment was received", tr: "Ödemeniz alındı" },
};

const MAIL_FOOTERS = {
  en: "Open the job in the Yerime app to see its current state:",
  tr: "Görevin güncel durumunu Yerime uygulamasında görebilirsiniz:",
};

function formatStartAt(startAt, language) {
  const locale = LOCALES[language];
  const timeZone = "Europe/Istanbul";
  const date = startAt.toLocaleDateString(locale, { timeZone, day: "numeric", month: "long" });
  return `${date} ${startAt.toLocaleTimeString(locale, { timeZone, timeStyle: "short" })}`;
}

export function buildJobUrl(jobId) {
  return `yerime://jobs/${jobId}`;
}

/** Describes a job for a lock screen, so without its title: "Hearing · Ankara Adliyesi · 12 January 09:40". */
export function describeJob({ type, venueName, startAt }, language) {
  return [JOB_TYPE_LABELS[type][language], venueName, formatStartAt(startAt, language)].join(" · ");
}

/** Returns the `subject` and plain `text` of the mail about a notification of `type`. */
export function buildNotificationMail({ type, job, language }) {
  const title = NOTIFICATION_TITLES[type][language];
  const paragraphs = [
    `${title}.`,
    [job.title, describeJob(job, language), `${job.district}, ${job.city}`].join("\n"),
    `${MAIL_FOOTERS[language]}\n${buildJobUrl(job.id)}`,
  ];
  return {
    subject: `${title}: ${formatStartAt(job.startAt, language)}, ${job.city}`,
    text: paragraphs.join("\n\n"),
  };
}
