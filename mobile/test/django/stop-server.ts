export default function stopServer() {
  process.kill(Number(process.env.TEST_SERVER_PID));
}
