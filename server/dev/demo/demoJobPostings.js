const VENUES = {
  sihhiye: { venueName: "Ankara Adliyesi (Sıhhiye)", city: "Ankara", district: "Altındağ" },
  ankaraWest: { venueName: "Ankara Batı Adliyesi", city: "Ankara", district: "Etimesgut" },
  caglayan: {
    venueName: "İstanbul Adalet Sarayı (Çağlayan)",
    city: "İstanbul",
    district: "Kağıthane",
  },
  anadolu: { venueName: "İstanbul Anadolu Adalet Sarayı", city: "İstanbul", district: "Kartal" },
  bakirkoy: { venueName: "Bakırköy Adliyesi", city: "İstanbul", district: "Bakırköy" },
  kocasinan: { venueName: "Kocasinan Polis Merkezi", city: "İstanbul", district: "Bahçelievler" },
  izmir: { venueName: "İzmir Adliyesi (Bayraklı)", city: "İzmir", district: "Bayraklı" },
  bursa: { venueName: "Bursa Adliyesi", city: "Bursa", district: "Osmangazi" },
  antalya: { venueName: "Antalya Adliyesi", city: "Antalya", district: "Muratpaşa" },
};

const TEMPLATES = {
  witnessHearing: {
    type: "hearing",
    title: "12. İş Mahkemesi tanık duruşması",
    description:
      "İki tanık dinlenecek. Soruları görevlendirmeden sonra ileteceğim. Bilirkişi raporuna karşı beyan için süre istenmesini rica ederim.",
    durationMin: 45,
    feeKurus: 250_000,
  },
  preliminaryHearing: {
    type: "hearing",
    title: "7. Asliye Hukuk ön inceleme duruşması",
    description: "Dilekçelerimiz tekrar edilecek ve tahkikata geçilmesi istenecek.",
    durationMin: 30,
    feeKurus: 200_000,
  },
  finalHearing: {
    type: "hearing",
    title: "3. Tüketici Mahkemesi karar duruşması",
    description: "Dosya karar aşamasında. Önceki beyanların tekrarı yeterli.",
    durationMin: 20,
    feeKurus: 175_000,
  },
  expertReport: {
    type: "file_review",
    title: "Bilirkişi raporu ve eklerinden örnek alınması",
    description: "Raporun ekleri UYAP'a taranmamış. Kalemden fotoğraflarının çekilmesi yeterli.",
    durationMin: 30,
    feeKurus: 120_000,
  },
  petition: {
    type: "filing",
    title: "Dilekçe ve belge asıllarının kaleme teslimi",
    description:
      "Belgeler bir gün önce kargoyla büronuza ulaşacak. Havaleli bir örnek rica ederim.",
    durationMin: 30,
    feeKurus: 150_000,
  },
  seizure: {
    type: "enforcement_office",
    title: "İş yerinde menkul haczine katılım",
    description: "Haciz günü alındı, yolluk yatırıldı. Muhafaza işlemi yapılmayacak.",
    durationMin: 180,
    feeKurus: 300_000,
  },
  statement: {
    type: "police_statement",
    title: "Müşteki ifadesinde hazır bulunma",
    description: "İfade öncesinde kısa bir görüşme yapılacak ve tutanaktan örnek alınacak.",
    durationMin: 90,
    feeKurus: 350_000,
  },
};

function buildPosting(owner, template, venue, dayOffset, time) {
  return { owner, dayOffset, time, input: { ...TEMPLATES[template], ...VENUES[venue] } };
}

/**
 * The demo jobs by key. `dayOffset` counts from today. The first of `applicants` is assigned when
 * `status` is not "open".
 */
export const DEMO_JOBS = {
  witnessHearing: {
    ...buildPosting("elif", "witnessHearing", "sihhiye", 1, "09:40"),
    applicants: ["deniz", "selin", "burak"],
  },
  givenFiling: {
    ...buildPosting("elif", "petition", "izmir", 3, "14:00"),
    applicants: ["mert"],
    status: "assigned",
  },
  takenHearing: {
    ...buildPosting("mert", "preliminaryHearing", "caglayan", 1, "11:00"),
    applicants: ["elif", "ipek"],
    status: "assigned",
  },
  ankaraHearing: {
    ...buildPosting("zeynep", "finalHearing", "sihhiye", 1, "11:00"),
    applicants: ["deniz"],
    status: "assigned",
  },
  claimedHearing: {
    ...buildPosting("elif", "preliminaryHearing", "bursa", -1, "10:20"),
    applicants: ["cagri"],
    status: "done_claimed",
  },
  cancelledFiling: {
    ...buildPosting("zeynep", "petition", "bakirkoy", 1, "15:30"),
    applicants: ["elif"],
    status: "cancelled",
  },
  appliedReview: {
    ...buildPosting("deniz", "expertReport", "anadolu", 4, "13:30"),
    applicants: ["elif", "ayse"],
  },
};

export const DEMO_OPEN_JOBS = [
  buildPosting("mert", "expertReport", "ankaraWest", 2, "13:30"),
  buildPosting("cagri", "preliminaryHearing", "anadolu", 2, "10:15"),
  buildPosting("burak", "seizure", "sihhiye", 3, "10:00"),
  buildPosting("selin", "statement", "kocasinan", 3, "16:00"),
  buildPosting("ipek", "finalHearing", "izmir", 4, "09:15"),
  buildPosting("emre", "witnessHearing", "antalya", 5, "11:30"),
  buildPosting("zeynep", "petition", "bursa", 6, "14:00"),
  buildPosting("deniz", "finalHearing", "bakirkoy", 8, "10:45"),
  buildPosting("mert", "seizure", "caglayan", 11, "09:30"),
];

export const DEMO_COMPLETED_JOBS = [
  ["elif", "deniz", "witnessHearing", "sihhiye"],
  ["mert", "elif", "expertReport", "caglayan"],
  ["elif", "cagri", "petition", "bursa"],
  ["burak", "deniz", "seizure", "ankaraWest"],
  ["cagri", "selin", "preliminaryHearing", "sihhiye"],
  ["selin", "burak", "finalHearing", "anadolu"],
  ["zeynep", "elif", "statement", "kocasinan"],
  ["deniz", "mert", "finalHearing", "izmir"],
].map(([owner, assignee, template, venue], index) => ({
  ...buildPosting(owner, template, venue, -3 - 6 * index, "10:00"),
  applicants: [assignee],
  status: "completed",
}));
