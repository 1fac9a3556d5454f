import NetInfo from "@react-native-community/netinfo";

import { createNetworkGateway } from "@/services/gateways/expo/network";

function collectReports(netInfoStates) {
  const reports = [];
  createNetworkGateway().subscribe((isOnline) => reports.push(isOnline));
  netInfoStates.forEach(NetInfo.addEventListener.mock.lastCall[0]);
  return reports;
}

it("treats an unknown state as online", () => {
  expect(collectReports([{ isConnected: null }])).toEqual([true]);
});

it("reports a change of connection, but not of connection type", () => {
  const reports = collectReports([
    { type: "wifi", isConnected: true },
    { type: "cellular", isConnected: true },
    { type: "none", isConnected: false },
  ]);
  expect(reports).toEqual([true, false]);
});
