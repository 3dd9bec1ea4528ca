import { afterAll, expect, test } from "vitest";
import { addCar } from "../../testing/cars";
import { addLot } from "../../testing/lots";
import { fundDeposit } from "../../testing/money";
import { startTestServer } from "../../testing/server";

const server = await startTestServer();
afterAll(() => server.stop());
const admin = await server.staff();
const office = admin.api.staff.office;

test("what is waiting comes most urgent first", async () => {
  const buyer = await server.buyer();
  await fundDeposit(server.ctx, buyer.id, 500);
  await buyer.api.wallet.topUp({ amount: 100 });
  await buyer.api.bids.place({ lotId: (await addLot(server.ctx)).id, maxAmount: 2000 });
  expect((await office.waiting()).items.map(({ queue }) => queue)).toEqual([
    "toPlace",
    "payments",
    "rates",
  ]);
});

test("a buyer is found by name, email, phone or transfer reference, and % is only text", async () => {
  const buyer = await server.buyer({ email: "findme@example.test" });
  await buyer.api.account.update({ name: "Пробный ნიმუში", phone: "599112233" });
  const { reference } = await buyer.api.wallet.topUp({ amount: 100 });
  for (const query of ["ნიმუში пробный", "FindMe@", "599 11 22 33", reference]) {
    expect(
      (await office.buyers({ query })).items.map(({ id }) => id),
      query,
    ).toEqual([buyer.id]);
  }
  expect((await office.buyers({ query: "%" })).items).toEqual([]);
});

test("roles take effect at once, are logged, and the last admin stays", async () => {
  const colleague = await server.buyer();
  await office.setRoles({ email: colleague.email, roles: ["operator"] });
  expect((await colleague.api.staff.office.team()).items).toHaveLength(2);
  await expect(
    colleague.api.staff.office.setRoles({ email: colleague.email, roles: ["admin"] }),
  ).rejects.toMatchObject({ code: "ROLE_REQUIRED" });
  await office.setRoles({ email: colleague.email, roles: [] });
  await expect(colleague.api.staff.office.team()).rejects.toMatchObject({ code: "NOT_STAFF" });
  await expect(office.setRoles({ email: admin.email, roles: ["finance"] })).rejects.toMatchObject({
    code: "LAST_ADMIN",
  });
  expect((await office.log({})).items.slice(0, 2)).toMatchObject([
    { staffEmail: admin.email, action: "staff.office.actions.removed" },
    { staffEmail: admin.email, action: "staff.office.actions.rolesSet" },
  ]);
});

test("an account with money, a bid or a car on its way is not deleted", async () => {
  const [saver, owner] = [await server.buyer(), await server.buyer()];
  await fundDeposit(server.ctx, saver.id, 500);
  await expect(saver.api.office.closeAccount()).rejects.toMatchObject({
    code: "ACCOUNT_HAS_MONEY",
  });
  await saver.api.bids.place({ lotId: (await addLot(server.ctx)).id, maxAmount: 2000 });
  await expect(saver.api.office.closeAccount()).rejects.toMatchObject({ code: "ACCOUNT_HAS_BIDS" });
  await addCar(server.ctx, owner.id);
  await expect(owner.api.office.closeAccount()).rejects.toMatchObject({ code: "ACCOUNT_HAS_CARS" });
});

test("deleting an account removes the person and frees the address", async () => {
  const buyer = await server.buyer();
  await buyer.api.watchlist.star({ lotId: (await addLot(server.ctx)).id });
  await buyer.api.office.closeAccount();
  await expect(buyer.api.account.me()).rejects.toMatchObject({ status: 401 });
  expect(JSON.stringify(await office.buyer({ id: buyer.id }))).not.toMatch(
    /example\.test|Test User|\+995/,
  );
  expect((await server.buyer({ email: buyer.email })).id).not.toBe(buyer.id);
});
