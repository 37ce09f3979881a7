import { buildListItems, listMonthRanges } from "./rideList";

const JUNE = { startT: new Date(2026, 5).getTime(), endT: new Date(2026, 6).getTime() };
const MAY = { startT: new Date(2026, 4).getTime(), endT: JUNE.startT };

function createListedRide(id: string, startedAt: number) {
  return { ride: { id, startedAt }, thumbnailRoute: [] };
}

describe("listMonthRanges", () => {
  test("lists a month once", () => {
    expect(listMonthRanges([JUNE.endT - 1, JUNE.startT])).toEqual([JUNE]);
  });

  test("changes month at local midnight", () => {
    expect(listMonthRanges([JUNE.startT, JUNE.startT - 1])).toEqual([JUNE, MAY]);
  });

  test("ends December in the next year", () => {
    expect(listMonthRanges([new Date(2026, 11, 31).getTime()])[0].endT).toBe(new Date(2027, 0).getTime());
  });
});

describe("buildListItems", () => {
  test("gives a month that spans two pages one header", () => {
    const pages = [
      { rides: [createListedRide("c", JUNE.startT + 1)], months: [JUNE] },
      { rides: [createListedRide("b", JUNE.startT), createListedRide("a", MAY.startT)], months: [JUNE, MAY] },
    ];

    expect(buildListItems(pages).map((item) => item.key)).toEqual([
      `month-${JUNE.startT}`,
      "c",
      "b",
      `month-${MAY.startT}`,
      "a",
    ]);
  });
});
