import { createCompletedJob } from "./jobs.js";
import { buildLongText } from "./text.js";

/** Overrides for `postJob` that give a list some variety. */
export const JOB_SAMPLES = {
  hearing: {
    district: "Altındağ",
    description:
      "Two witnesses will be heard. I will send the questions after assignment. Please ask for time to respond to the expert report.",
    startAt: "2027-01-12T08:40:00+03:00",
  },
  fileReview: {
    type: "file_review",
    title: "Copy of the expert report",
    district: "Etimesgut",
    venueName: "Ankara Batı Adliyesi",
    startAt: "2027-01-14T13:30:00+03:00",
    durationMin: 30,
    feeKurus: 120_000,
  },
  enforcement: {
    type: "enforcement_office",
    title: "Attend a seizure in Ostim",
    district: "Yenimahalle",
    venueName: "Ankara İcra Daireleri",
    startAt: "2027-01-15T10:00:00+03:00",
    durationMin: 180,
    feeKurus: 300_000,
  },
  filing: {
    type: "filing",
    title: "File a petition at the registry",
    city: "İzmir",
    district: "Bayraklı",
    venueName: "İzmir Adliyesi",
    startAt: "2027-01-15T14:00:00+03:00",
    feeKurus: 150_000,
  },
  longText: {
    type: "enforcement_office",
    title: buildLongText(80),
    description: buildLongText(1000),
    city: "Kahramanmaraş",
    district: "Dulkadiroğlu",
    venueName: buildLongText(120),
    startAt: "2027-01-11T16:00:00+03:00",
    durationMin: 1439,
    feeKurus: 9_999_999,
  },
};

/** Gives each of the two users a review by the other. */
export async function exchangeReviews(owner, assignee) {
  const job = await createCompletedJob({
    owner,
    assignee,
    title: "Preliminary hearing",
    startAt: "2027-01-11T09:30:00+03:00",
  });
  await owner.post(`/jobs/${job.id}/rate`, { stars: 5 });
  await assignee.post(`/jobs/${job.id}/rate`, { stars: 4 });
}
