import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import JobFormScreen from "@/app/jobs/JobFormScreen";

import { handlers as jobHandlers } from "../../fakeApi/jobsHandlers";
import { throwFieldError, throwProblem, throwTimeout } from "../../fakeApi/responses";
import { pickDateTime, selectOption } from "../../support/fieldActions";
import { renderScreen } from "../../support/renderScreen";
import {
  fillField,
  findButton,
  leavePending,
  pressButton,
  pressControl,
} from "../../support/screenActions";
import { renderJobForm } from "./renderJobForm";

const TIMEOUT_MESSAGE = /took too long/;

async function renderFilledForm(options) {
  const result = await renderJobForm(options);
  await fillField("Title", " Witness hearing ");
  await selectOption("District", "Altındağ");
  await fillField("Venue", "Ankara Adliyesi");
  await pressControl("radio", "Tomorrow");
  await pickDateTime("Time", "10:00");
  await fillField("Fee", "1.250,50");
  return result;
}

/** Reports the layout of the field named `label`, since Jest has no layout engine. */
function setFieldOffset(label, y) {
  fireEvent(screen.getByLabelText(label), "layout", { nativeEvent: { layout: { y } } });
}

/** Submits the form once: the server creates the job, and its response is lost. */
async function submitWithLostResponse(fakeApi) {
  fakeApi.setHandler("POST /jobs", (request) => {
    jobHandlers["POST /jobs"](request);
    throwTimeout();
  });
  await pressButton("Post job");
  await screen.findByText(TIMEOUT_MESSAGE);
  fakeApi.resetHandler("POST /jobs");
}

describe("a valid form", () => {
  test("sends trimmed text, Turkey time and the fee in kuruş", async () => {
    const { fakeApi } = await renderFilledForm();

    await pressButton("Post job");
    await screen.findByText("Job posted");

    expect(fakeApi.getRequests("POST /jobs")[0].body).toEqual({
      type: "hearing",
      title: "Witness hearing",
      description: "",
      city: "Ankara",
      district: "Altındağ",
      venueName: "Ankara Adliyesi",
      venueId: null,
      venuePoint: null,
      startAt: "2027-01-12T07:00:00.000Z",
      durationMin: 30,
      feeKurus: 125_050,
    });
  });

  test("returns to My jobs", async () => {
    const { getCurrentRoute } = await renderFilledForm();

    await pressButton("Post job");

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({
        name: "Tabs",
        params: { screen: "Jobs", params: { segment: "mine" } },
      }),
    );
  });

  test("shows a busy button while it is saved", async () => {
    await renderFilledForm({ handlers: { "POST /jobs": leavePending } });

    await pressButton("Post job");

    expect(await screen.findByRole("button", { name: "Post job", busy: true })).toBeDisabled();
  });

  test("asks for notification permission once it is saved", async () => {
    const { services } = await renderFilledForm();

    await pressButton("Post job");

    await waitFor(async () =>
      expect(await services.notifications.getPermissionStatus()).toBe("granted"),
    );
  });
});

describe("one job is created", () => {
  test("by a double tap", async () => {
    const { fakeApi } = await renderFilledForm();
    const button = await findButton("Post job");

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByText("Job posted");

    expect(fakeApi.getRequests("POST /jobs")).toHaveLength(1);
  });

  test("by a retry after a timeout", async () => {
    const { fakeApi } = await renderFilledForm();
    await submitWithLostResponse(fakeApi);

    await pressButton("Post job");
    await screen.findByText("Job posted");

    expect(fakeApi.state.jobs).toHaveLength(1);
  });

  test("with the latest values, by a changed retry after a timeout", async () => {
    const { fakeApi } = await renderFilledForm();
    await submitWithLostResponse(fakeApi);

    await fillField("Fee", "3000");
    await pressButton("Post job");
    await screen.findByText("Job posted");

    expect(fakeApi.state.jobs).toMatchObject([{ feeKurus: 300_000 }]);
  });
});

describe("a failed save", () => {
  test("shows the server's error and keeps the form", async () => {
    await renderFilledForm({ handlers: { "POST /jobs": () => throwProblem("internal_error") } });

    await pressButton("Post job");

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Venue")).toHaveDisplayValue("Ankara Adliyesi");
  });

  test('says "Needs connection" offline and keeps the form', async () => {
    const { setOnline } = await renderFilledForm();
    await setOnline(false);

    await pressButton("Post job");

    expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
    expect(screen.getByLabelText("Venue")).toHaveDisplayValue("Ankara Adliyesi");
  });

  test("shows a refused start time under the date", async () => {
    const handlers = { "POST /jobs": () => throwFieldError("startAt", "not_in_future") };
    await renderFilledForm({ handlers });

    await pressButton("Post job");

    expect(await screen.findByText("Choose a date and time in the future.")).toBeOnTheScreen();
  });
});

describe("validation", () => {
  test("names each missing field", async () => {
    await renderJobForm();

    await pressButton("Post job");

    const expectedErrors = [
      "Enter a title.",
      "Choose a district.",
      "Enter the venue.",
      "Choose a date.",
      "Choose a time.",
      "Enter a fee, or 0.",
    ];
    for (const expectedError of expectedErrors) {
      expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    }
  });

  test("scrolls to the first invalid field", async () => {
    await renderFilledForm();
    await fillField("Fee", "");
    await fillField("Description (optional)", "a".repeat(1001));
    setFieldOffset("Fee", 616);
    setFieldOffset("Description (optional)", 716);

    await pressButton("Post job");

    await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 600 }));
  });

  test("blocks a start that has passed while the form was open", async () => {
    const { fakeApi, services } = await renderFilledForm();
    services.clock.setTime(new Date("2027-01-12T10:01:00+03:00"));

    await pressButton("Post job");

    expect(await screen.findByText("Choose a date and time in the future.")).toBeOnTheScreen();
    expect(fakeApi.getRequests("POST /jobs")).toHaveLength(0);
  });

  test("requires a new district after the city changes", async () => {
    await renderFilledForm();

    await selectOption("City", "İzmir");
    await pressButton("Post job");

    expect(await screen.findByText("Choose a district.")).toBeOnTheScreen();
  });
});

test("leaving the fee field shows how the amount was read", async () => {
  const { user } = await renderJobForm();

  await user.paste(screen.getByLabelText("Fee"), "2.500 TL");

  expect(screen.getByLabelText("Fee")).toHaveDisplayValue("2,500");
});

test("a suggested day stays on screen as the selected one", async () => {
  await renderJobForm();

  await pressControl("radio", "Tomorrow");

  expect(screen.getByRole("radio", { name: "Tomorrow" })).toBeChecked();
});

test("the form warns against client details", async () => {
  await renderJobForm();

  expect(screen.getByText(/Do not enter client names or details/)).toBeOnTheScreen();
});

test.each(["Title", "Venue", "Description (optional)"])(
  "a phone number in %s gets a notice",
  async (label) => {
    await renderJobForm();

    await fillField(label, "Call 0532 000 00 01");

    expect(screen.getByText(/phone number/)).toBeOnTheScreen();
  },
);

test("the cities load on Retry after a failure", async () => {
  const handlers = { "GET /provinces": () => throwProblem("internal_error") };
  const { fakeApi } = await renderScreen(JobFormScreen, { handlers });
  await screen.findByText("The list of cities could not be loaded.");
  fakeApi.resetHandler("GET /provinces");

  await pressButton("Retry");

  expect(await screen.findByText("Ankara", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("closing an edited form asks first", async () => {
  const { getCurrentRoute } = await renderJobForm();
  await fillField("Title", "Witness hearing");

  await pressButton("Close");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe("ScreenUnderTest");
});
