import GreetingTemplateFormScreen from "./screens/GreetingTemplateFormScreen";
import GreetingTemplatesScreen from "./screens/GreetingTemplatesScreen";

export default {
  GreetingTemplates: GreetingTemplatesScreen,
  GreetingTemplateForm: GreetingTemplateFormScreen,
};
