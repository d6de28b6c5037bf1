import App from '../App';
import LinkNotice from './LinkNotice';
import { createPreviewServices } from './previewServices';
import { readScenario } from './scenario';

const services = createPreviewServices(readScenario(window.location));

export default function Preview() {
  return (
    <>
      <App services={services} />
      <LinkNotice linking={services.linking} />
    </>
  );
}
