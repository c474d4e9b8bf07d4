import { subDays } from "date-fns/subDays";
import { saveCityFollows } from "../../src/modules/cityAlerts/cityFollowService.js";
import { savePurchase } from "../../src/modules/memberships/purchaseService.js";
import { buildFakeReceipt } from "../fakeReceiptValidators.js";

// Elif lacks mapContact and noAds, so that the main demo user sees Paywall and ads.
const PRODUCT_IDS = {
  elif: ["city_alerts_6m"],
  deniz: ["map_contact_12m", "city_alerts_12m", "no_ads_12m"],
  selin: ["map_contact_3m"],
};

const FOLLOWED_CITIES = {
  elif: [{ city: "İstanbul" }, { city: "Kocaeli", districts: ["Gebze", "İzmit"] }],
  deniz: [{ city: "Ankara" }, { city: "Eskişehir", types: ["hearing", "file_review"] }],
  mert: [{ city: "İzmir" }],
};

export async function seedMemberships(dependencies, { users }) {
  const { pool, clock, receiptValidators } = dependencies;
  const purchasedAt = subDays(clock.now(), 20);

  for (const [key, productIds] of Object.entries(PRODUCT_IDS)) {
    for (const productId of productIds) {
      const receipt = buildFakeReceipt({ productId, userId: users[key].id, purchasedAt });
      await savePurchase(pool, await receiptValidators.ios.validateReceipt(receipt));
    }
  }
  for (const [key, cities] of Object.entries(FOLLOWED_CITIES)) {
    await saveCityFollows(dependencies, { userId: users[key].id, cities, alertsEnabled: true });
  }
}
