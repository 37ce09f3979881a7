import { createServiceContext, type ServiceContext } from "../../src/services/serviceContext";
import { createNodePorts, type NodePorts } from "../fakes/nodePorts";

/** A ServiceContext with an initialized database, whose ports expose the controls of their fakes. */
export async function createTestContext(ports = createNodePorts()) {
  const context = createServiceContext(ports) as ServiceContext & NodePorts;
  await context.database.initialize();
  return context;
}
