import { createPackServer } from "@/lib/platform/pack-server";

const packServer = createPackServer("https://packs.example.com/v1");
const { signal } = new AbortController();
const fetchMock = jest.spyOn(globalThis, "fetch");

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue({ status: 500 });
});

describe("packServer", () => {
  it("requests the path with no cookie and no header of its own", async () => {
    await packServer.fetchPath("/packs", signal);

    expect(fetchMock.mock.calls).toEqual([
      ["https://packs.example.com/v1/packs", { signal, credentials: "omit" }],
    ]);
  });

  it("returns an error response to its caller", async () => {
    expect((await packServer.fetchPath("/packs", signal)).status).toBe(500);
  });

  it("rejects on a network failure", async () => {
    fetchMock.mockRejectedValue(new TypeError("Network request failed"));

    await expect(packServer.fetchPath("/packs", signal)).rejects.toThrow("Network request failed");
  });

  it("rejects in a build without an address", async () => {
    await expect(createPackServer(undefined).fetchPath("/packs", signal)).rejects.toThrow(
      "RINGRULE_PACK_SERVER_URL",
    );
  });
});
