export default function stopServer() {
  // On SIGTERM, Uvicorn waits for every open connection.
  process.kill(Number(process.env.TEST_SERVER_PID), "SIGKILL");
}
